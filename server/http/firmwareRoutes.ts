/** Firmware jobs for owners, and their images for robots. */
import type { IncomingHttpHeaders } from 'node:http';
import parseRange from 'range-parser';
import { FirmwareJob, isRunning } from '../../protocol/records';
import type { ByteRange } from '../firmware/Downloads';
import { ownedJob, toFirmwareJob } from '../firmware/jobStore';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { addressOf, bearerOf, enforceLimit, userOf } from './hooks';
import { ById, type Api } from './schemas';
import { addWriteRoute } from './writeRoute';

/** HTTP lets a server answer a malformed range, or several, with the whole file. */
function rangeOf(
  { range, 'if-range': ifRange }: IncomingHttpHeaders,
  size: number,
  etag: string,
): ByteRange | 'whole' | 'unsatisfiable' {
  if (!range || !/^bytes=(\d+-\d*|-\d+)$/.test(range) || (ifRange && ifRange !== etag)) {
    return 'whole';
  }
  // range-parser refuses a suffix that is longer than the file, which HTTP allows.
  if (Number(/^bytes=-(\d+)/.exec(range)?.[1]) >= size) {
    return 'whole';
  }
  const ranges = parseRange(size, range);
  return (typeof ranges === 'object' && ranges[0]) || 'unsatisfiable';
}

export function firmwareRoutes(api: Api, services: Services): void {
  const { db, devices, downloads, firmware, requestLimiter } = services;

  addWriteRoute(api, services, 'POST /devices/:id/firmware', {
    summary: 'Start a firmware update',
    result: FirmwareJob,
    finish: async ({ ownerId, id }) => {
      await devices.findDevice(ownerId, id);
      return firmware.start({ ownerId, id });
    },
    plain: { schemas: { 200: FirmwareJob }, body: (_account, _call, job) => job },
  });

  api.get('/firmware/:id', {
    schema: { summary: 'Get a firmware job', params: ById, response: { 200: FirmwareJob } },
    handler: async request => toFirmwareJob(await ownedJob(db, userOf(request), request.params.id)),
  });

  api.get('/firmware/:id/image', {
    config: { public: true, skipRateLimit: true },
    schema: {
      summary: "Download a job's image",
      security: [{ downloadToken: [] }],
      params: ById,
      produces: ['application/octet-stream'],
    },
    handler: async (request, reply) => {
      const job = await downloads.findJob(request.params.id, bearerOf(request));
      enforceLimit(requestLimiter, job ? `job ${job.id}` : addressOf(request), reply);
      if (!job) {
        throw new Refusal('unauthorized', "This download needs the robot's own token.");
      }
      if (!isRunning(job) || job.error === 'withdrawn') {
        throw new Refusal('job_ended');
      }
      const etag = `"${job.sha256}"`;
      const asked = rangeOf(request.headers, job.size, etag);
      if (asked === 'unsatisfiable') {
        reply.header('content-range', `bytes */${job.size}`);
        throw new Refusal('range_not_satisfiable');
      }
      const range = asked === 'whole' ? { start: 0, end: job.size - 1 } : asked;
      if (asked !== 'whole') {
        reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${job.size}`);
      }
      // A proxy that buffered the image would go on sending it after a withdrawal.
      return reply
        .header('x-accel-buffering', 'no')
        .type('application/octet-stream')
        .headers({ etag, 'accept-ranges': 'bytes', 'content-length': range.end + 1 - range.start })
        .send(downloads.open(job, range, reply.raw));
    },
  });
}
