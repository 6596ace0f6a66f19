/** The catalogue, and owning and fitting its accessories. */
import * as v from 'valibot';
import { Id } from '../../protocol/fields';
import { Accessory, CatalogItem, CatalogType, Device } from '../../protocol/records';
import { listCatalog, previewSvg } from '../catalog';
import { listAccessories, setFitted, setOwned } from '../devices/accessories';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { userOf } from './hooks';
import { ById, type Api } from './schemas';

export function styleRoutes(api: Api, { db, devices, relay }: Services): void {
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
    handler: request => listAccessories(db, userOf(request)),
  });

  for (const method of ['PUT', 'DELETE'] as const) {
    const adding = method === 'PUT';

    api.route({
      method,
      url: '/accessories/:id',
      schema: { summary: `${adding ? 'Add' : 'Remove'} an accessory`, params: ById, response },
      handler: async request => {
        const ownedByUserId = userOf(request);
        await setOwned(db, { ownedByUserId, id: request.params.id }, adding);
        relay.phones.publish(ownedByUserId, { type: 'changed' });
        return listAccessories(db, ownedByUserId);
      },
    });

    api.route({
      method,
      url: '/devices/:id/accessories/:accessoryId',
      schema: {
        summary: `Mark an accessory as ${adding ? 'fitted' : 'taken off'}`,
        params: v.object({ id: Id, accessoryId: Id }),
        response: { 200: Device },
      },
      handler: async request => {
        const ownedByUserId = userOf(request);
        const { id: deviceId, accessoryId } = request.params;
        await setFitted(db, { deviceId, ownedByUserId, accessoryId }, adding);
        relay.phones.publish(ownedByUserId, { type: 'changed' });
        return devices.get(ownedByUserId, deviceId);
      },
    });
  }
}
