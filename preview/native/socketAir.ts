/** Carries the fake radio's traffic to the demo's stand-in robots, over its radio routes. */
import { RAISE_MTU, type Air } from '../../standin/radio/air';

const RADIO = '/standin/radio';

/** `host` is the demo's, with its port. */
export const socketAir = (host: string): Air => ({
  listen: () =>
    fetch(`http://${host}${RADIO}`)
      .then(response => response.json())
      .catch(() => []),

  open: (serial, events) =>
    new Promise(opened => {
      const socket = new WebSocket(`ws://${host}${RADIO}/${serial}`);
      socket.onclose = () => opened(null);
      socket.onmessage = terms => {
        socket.onmessage = packet => events.packet(packet.data);
        socket.onclose = events.closed;
        opened({
          ...JSON.parse(terms.data),
          raiseMtu: () => socket.send(RAISE_MTU),
          write: async (packet: string) => socket.send(packet),
          close: () => socket.close(),
        });
      };
    }),
});
