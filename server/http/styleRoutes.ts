/** The catalogue, and owning and fitting its accessories. */
import * as v from 'valibot';
import { Id } from '../../protocol/fields';
import { Accessory, CatalogItem, CatalogType, Device } from '../../protocol/records';
import { listCatalog, previewSvg } from '../catalog';
import { deviceIn } from '../devices/accountData';
import { setFitted, setOwned } from '../devices/accessories';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { userOf } from './hooks';
import { ById, type Api } from './schemas';
import { answerWrite } from './writes';

export function styleRoutes(api: Api, services: Services): void {
  api.get('/catalog', {
    config: { public: true, cacheable: true },
    schema: {
      operationId: 'listCatalog',
      summary: 'List faces, dances and accessories',
      querystring: v.object({ type: v.optional(CatalogType) }),
      response: { 200: v.array(CatalogItem) },
    },
    handler: async request => listCatalog(request.query.type),
  });

  api.get('/catalog/:id/preview', {
    config: { public: true, cacheable: true },
    schema: {
      operationId: 'getPreview',
      summary: 'Get a still SVG picture of a catalogue item',
      params: ById,
      produces: ['image/svg+xml'],
    },
    handler: async (request, reply) => {
      const svg = previewSvg(request.params.id);
      if (!svg) {
        throw new Refusal('not_found', 'The catalogue has no such item.');
      }
      return reply.type('image/svg+xml').send(svg);
    },
  });

  const response = { 200: v.array(Accessory) };
  api.get('/accessories', {
    schema: { operationId: 'listAccessories', summary: "List the account's accessories", response },
    handler: async request => (await services.relay.accounts.read(userOf(request))).accessories,
  });

  for (const method of ['PUT', 'DELETE'] as const) {
    const adding = method === 'PUT';

    api.route({
      method,
      url: '/accessories/:id',
      config: { writeResult: v.null() },
      schema: {
        operationId: adding ? 'addAccessory' : 'removeAccessory',
        summary: `${adding ? 'Add' : 'Remove'} an accessory`,
        params: ById,
        response,
      },
      handler: (request, reply) => {
        const accessory = { ownedByUserId: userOf(request), id: request.params.id };
        return answerWrite(
          services,
          reply,
          commit => commit(transaction => setOwned(transaction, accessory, adding)),
          account => account.accessories,
        );
      },
    });

    api.route({
      method,
      url: '/devices/:id/accessories/:accessoryId',
      config: { writeResult: v.null() },
      schema: {
        operationId: adding ? 'fitAccessory' : 'takeOffAccessory',
        summary: `Mark an accessory as ${adding ? 'fitted' : 'taken off'}`,
        params: v.object({ id: Id, accessoryId: Id }),
        response: { 200: Device },
      },
      handler: (request, reply) => {
        const { id: deviceId, accessoryId } = request.params;
        const fit = { deviceId, ownedByUserId: userOf(request), accessoryId };
        return answerWrite(
          services,
          reply,
          commit => commit(transaction => setFitted(transaction, fit, adding)),
          account => deviceIn(account, deviceId),
        );
      },
    });
  }
}
