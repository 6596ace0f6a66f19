/** Joins the robots' side of the backend to the owners'. It knows no web framework or database. */
import { OwnerFeed, type FeedPorts } from './OwnerFeed';
import { RobotGateway, type GatewayPorts } from './RobotGateway';

export type Relay = { feed: OwnerFeed; gateway: RobotGateway };

export function createRelay(ports: Omit<FeedPorts & GatewayPorts, 'feed' | 'presences'>): Relay {
  const feed = new OwnerFeed({
    ...ports,
    presences: async (userId, deliver) => {
      const devices = await ports.store.devicesOf(userId);
      deliver(devices.map(device => gateway.presenceOf(device)));
    },
  });
  const gateway: RobotGateway = new RobotGateway({ ...ports, feed });
  return { feed, gateway };
}
