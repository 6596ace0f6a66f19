import { FirmwareJob } from '../../protocol/records';
import { imageFor } from '../firmware/releases';
import type { Services } from '../services';
import { bearerOf, userOf } from './guards';
import { ById, type Api } from './schemas';

export function firmwareRoutes(api: Api, { db, devices, firmware }: Services): void {
  api.post('/devices/:id/firmware', {
    schema: { summary: 'Start a firmware update', params: ById, response: { 200: FirmwareJob } },
    handler: async request => firmware.start(await devices.get(userOf(request), request.params.id)),
  });

  api.get('/firmware/:id', {
    schema: { summary: 'Get a firmware job', params: ById, response: { 200: FirmwareJob } },
    handler: request => firmware.get(userOf(request), request.params.id),
  });

  api.get('/firmware/:id/image', {
    config: { public: true },
    schema: {
      summary: "Download a job's image, with the robot's download token as bearer",
      params: ById,
    },
    handler: async (request, reply) => {
      const image = await imageFor(db, request.params.id, bearerOf(request));
      return reply.type('application/octet-stream').send(image);
    },
  });
}
