import { FirmwareJob } from '../../protocol/records';
import { Downloads } from '../firmware/Downloads';
import type { Services } from '../services';
import { bearerOf, userOf } from './guards';
import { ById, type Api } from './schemas';

export function firmwareRoutes(api: Api, { db, devices, firmware }: Services): void {
  const downloads = new Downloads(db);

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
      produces: ['application/octet-stream'],
    },
    handler: async (request, reply) => {
      const image = await downloads.imageFor(request.params.id, bearerOf(request));
      return reply.type('application/octet-stream').send(image);
    },
  });
}
