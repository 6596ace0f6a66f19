/** Adapts a WebSocket to the relay's `Peer`. */
import type { WebSocket } from 'ws';
import type { Peer, PeerEvents } from '../../protocol/sockets';
import { CLOSE_TOO_LONG, MAX_UNSENT_SOCKET_BYTES } from '../config';
import { TaskBatch } from './TaskBatch';

/** The most that a close frame holds. Reasons are ASCII. */
const MAX_REASON_BYTES = 123;

const incoming = new TaskBatch();
const outgoing = new TaskBatch();

function send(socket: WebSocket, json: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_SOCKET_BYTES) {
    socket.terminate();
  } else {
    socket.send(json);
  }
}

function close(socket: WebSocket, code?: number, reason?: string): void {
  // Without a code to deliver, a closing handshake would only keep a dead peer around.
  if (code) {
    socket.close(code, reason?.slice(0, MAX_REASON_BYTES));
  } else {
    socket.terminate();
  }
}

export const peerOf = (socket: WebSocket): Peer => ({
  send: json => outgoing.add(() => send(socket, json)),
  close: (code, reason) => outgoing.add(() => close(socket, code, reason)),
});

export function listen(socket: WebSocket, events: PeerEvents): void {
  const closed = (code?: number): void => {
    // The peer's last messages come before the news that it has gone.
    incoming.flush();
    events.closed(code);
  };
  socket.on('message', data => {
    if (socket.readyState === socket.OPEN) {
      incoming.add(() => events.receive(data.toString()));
    }
  });
  socket.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code === 'WS_ERR_UNSUPPORTED_MESSAGE_LENGTH') {
      closed(CLOSE_TOO_LONG);
    }
  });
  socket.on('close', () => closed());
}
