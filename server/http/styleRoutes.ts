/** The catalogue, and owning and fitting its accessories. */
import * as v from 'valibot';
import { Accessory, CatalogItem, CatalogType } from '../../protocol/records';
import { listCatalog, previewSvg } from '../catalog';
import { setFitted, setOwned } from '../devices/accessories';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { userOf } from './hooks';
import { ById, type Api } from './schemas';
import { addWriteRoute, THE_DEVICE } from './writeRoute';

export function styleRoutes(api: Api, services: Services): void {
  api.get('/catalog', {
    config: { public: true, cacheable: true },
    schema: {
      summary: 'List faces, dances and accessories',
      querystring: v.object({ type: v.optional(CatalogType) }),
      response: { 200: v.array(CatalogItem) },
    },
    handler: async request => listCatalog(request.query.type),
  });

  api.get('/catalog/:id/preview', {
    config: { public: true, cacheable: true },
    schema: {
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
    schema: { summary: "List the account's accessories", response },
    handler: async request => (await services.accounts.read(userOf(request))).accessories,
  });

  for (const method of ['PUT', 'DELETE'] as const) {
    const adding = method === 'PUT';

    addWriteRoute(api, services, `${method} /accessories/:id`, {
      summary: `${adding ? 'Add' : 'Remove'} an accessory`,
      change: (transaction, { ownerId, id }) =>
        setOwned(transaction, { ownedByUserId: ownerId, id }, adding),
      plain: { schemas: response, body: account => account.accessories },
    });

    addWriteRoute(api, services, `${method} /devices/:id/accessories/:accessoryId`, {
      summary: `Mark an accessory as ${adding ? 'fitted' : 'taken off'}`,
      change: (transaction, { ownerId, id, accessoryId }) =>
        setFitted(transaction, { deviceId: id, ownedByUserId: ownerId, accessoryId }, adding),
      plain: THE_DEVICE,
    });
  }
}
