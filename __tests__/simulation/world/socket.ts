/** A WebSocket. It keeps its order, but stalls, and dies with or without telling either end. */
import type { Peer, PeerEvents } from '../../../protocol/sockets';
import type { Path } from './Path';
import type { Process } from './Process';
import type { World } from './World';

export type Listener = { process: Process; accept: (peer: Peer) => PeerEvents };

type End = { process?: Process; events?: PeerEvents; closed: boolean; busyUntil: number };

/** What a datagram would lose, TCP mostly sends again. */
const FATAL_SHARE_OF_LOSS = 0.15;

export function openSocket(
  world: World,
  path: Path,
  caller: { process: Process; events: PeerEvents },
  listener: () => Listener,
): Peer {
  const { random } = world;
  const client: End = { ...caller, closed: false, busyUntil: 0 };
  const server: End = { closed: false, busyUntil: 0 };
  let broken = false;

  const tellClosed = (end: End, code?: number, reason?: string): void =>
    end.process?.run(() => {
      if (!end.closed) {
        end.closed = true;
        end.events?.closed(code, reason);
      }
    });

  const tellReceived = (end: End, json: string): void =>
    end.process?.run(() => {
      if (!end.closed) {
        end.events?.receive(json);
      }
    });

  const sever = (): void => {
    broken = true;
    path.onDown.delete(sever);
    for (const end of [client, server]) {
      if (random.chance(0.6)) {
        world.after(random.between(1, 1500), () => tellClosed(end));
      } else if (!end.closed) {
        world.count('socket left half-open');
      }
    }
  };

  const travel = (to: End, arrive: () => void): void => {
    if (!broken && random.chance(path.weather.loss * FATAL_SHARE_OF_LOSS)) {
      sever();
    }
    if (broken) {
      return;
    }
    to.busyUntil = Math.max(to.busyUntil, world.now + path.delay());
    world.after(to.busyUntil - world.now, () => {
      if (broken) {
        return;
      }
      if (to.process?.alive === false) {
        sever();
      } else {
        arrive();
      }
    });
  };

  const peerOf = (from: End, to: End): Peer => ({
    send: json => {
      if (!from.closed) {
        travel(to, () => tellReceived(to, json));
      }
    },
    close: (code, reason) => {
      if (!from.closed) {
        from.closed = true;
        travel(to, () => tellClosed(to, code, reason));
      }
    },
  });

  if (!path.up) {
    sever();
  } else {
    path.onDown.add(sever);
  }
  travel(server, () => {
    const { process, accept } = listener();
    if (!process.alive) {
      broken = true;
      world.after(path.delay(), () => tellClosed(client));
      return;
    }
    server.process = process;
    server.events = accept(peerOf(server, client));
  });
  return peerOf(client, server);
}
