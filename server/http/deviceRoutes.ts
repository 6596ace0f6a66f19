/** Listing, naming and commanding the account's robots. */
import * as v from 'valibot';
import { Ack, Command } from '../../protocol/commands';
import { DeviceEdit } from '../../protocol/http';
import { Device } from '../../protocol/records';
import { editDevice } from '../devices/Devices';
import type { Services } from '../services';
import { userOf } from './hooks';
import { ById, type Api } from './schemas';
import { addWriteRoute, THE_DEVICE } from './writeRoute';

export function deviceRoutes(api: Api, services: Services): void {
  const { accounts, robots } = services;

  api.get('/devices', {
    schema: { summary: "List the account's robots", response: { 200: v.array(Device) } },
    handler: async request => (await accounts.read(userOf(request))).devices,
  });

  addWriteRoute(api, services, 'PATCH /devices/:id', {
    summary: 'Rename a robot or record its shell',
    body: DeviceEdit,
    change: (transaction, { ownerId, id, body }) => editDevice(transaction, { ownerId, id }, body),
    plain: THE_DEVICE,
  });

  api.post('/devices/:id/commands', {
    // Spares the busiest route the plugin's hook.
    compress: false,
    schema: {
      summary: 'Relay a command to the robot',
      params: ById,
      body: Command,
      response: { 200: Ack },
    },
    handler: async request => {
      const ack = await robots.sendCommand(userOf(request), request.params.id, request.body);
      request.logFields.result = ack.result;
      return ack;
    },
  });
}
