/** The stand-in's controls and its radio, over HTTP. Only the demo has these. */
import * as v from 'valibot';
import type { Db } from '../server/db/tables';
import { registerRobots } from '../server/devices/registerRobots';
import type { Api } from '../server/http/schemas';
import { Refusal } from '../server/Refusal';
import { RAISE_MTU } from './radio/air';
import { localAir } from './radio/localAir';
import { Controls } from './robot/controls';
import type { StandInRobot } from './robot/StandInRobot';
import { viewOf } from './robot/view';
import type { StandInRobots } from './StandInRobots';

const params = v.object({ serial: v.string() });
const body = v.nullish(v.partial(Controls), {});
/** Room for lists well past the protocol's limits. */
const bodyLimit = 4 * 1024 * 1024;

export function standInRoutes(api: Api, standIns: StandInRobots, db: Db): void {
  const air = localAir(standIns.robots);
  const viewAfter = (serial: string, change?: (robot: StandInRobot) => void) => {
    const robot = standIns.robots.get(serial);
    if (!robot) {
      throw new Refusal('unknown_serial');
    }
    change?.(robot);
    return viewOf(robot);
  };

  api.get('/robots', async () => [...standIns.robots.values()].map(viewOf));
  api.post('/robots', { schema: { body }, bodyLimit }, async request => {
    const [robot] = (await registerRobots(db, 1)).map(credentials =>
      standIns.add(credentials, request.body),
    );
    return robot && viewOf(robot);
  });
  api.get('/robots/:serial', { schema: { params } }, async request =>
    viewAfter(request.params.serial),
  );
  api.patch('/robots/:serial', { schema: { params, body }, bodyLimit }, async request =>
    viewAfter(request.params.serial, robot => robot.adjust(request.body)),
  );
  api.post('/robots/:serial/restart', { schema: { params } }, async request =>
    viewAfter(request.params.serial, robot => robot.restart()),
  );
  api.post('/robots/:serial/reset', { schema: { params } }, async request =>
    viewAfter(request.params.serial, robot => robot.factoryReset()),
  );
  api.post('/robots/:serial/wake', { schema: { params } }, async request =>
    viewAfter(request.params.serial, robot => robot.behaviour.hearWakeWord()),
  );

  api.get('/radio', () => air.listen());
  // One socket is one Bluetooth connection: its terms as JSON, then a base64 packet a message.
  api.get('/radio/:serial', { websocket: true, schema: { params } }, async (socket, request) => {
    const channel = await air.open(request.params.serial, {
      packet: packet => socket.send(packet),
      closed: () => socket.close(),
    });
    if (!channel) {
      socket.close();
      return;
    }
    socket.send(JSON.stringify(channel));
    socket.on('message', data => {
      if (data.toString() === RAISE_MTU) {
        channel.raiseMtu();
      } else {
        channel.write(data.toString());
      }
    });
    socket.on('close', channel.close);
  });
}
