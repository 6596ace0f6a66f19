import { LIVE_SOCKET_PATH, type Dial } from '../../protocol/sockets';

export const dialLive =
  (serverUrl: string): Dial =>
  events => {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH);
    // React Native throws on a send before the socket opens.
    const early: string[] = [];
    socket.onopen = () => early.splice(0).forEach(json => socket.send(json));
    socket.onmessage = event => events.receive(String(event.data));
    socket.onclose = event => events.closed(event.code);
    return {
      send: json =>
        socket.readyState === WebSocket.CONNECTING ? early.push(json) : socket.send(json),
      close: () => socket.close(),
    };
  };
