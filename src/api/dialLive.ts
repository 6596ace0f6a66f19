import { LIVE_SOCKET_PATH, type Dial } from '../../protocol/sockets';

export const dialLive =
  (serverUrl: string): Dial =>
  events => {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH);
    // React Native throws on a send before the socket opens.
    const unsent: string[] = [];
    let abandoned = false;
    socket.onopen = () => {
      if (abandoned) {
        // Android ignores a close while the socket is still connecting.
        socket.close();
      } else {
        unsent.splice(0).forEach(json => socket.send(json));
      }
    };
    socket.onmessage = event => events.receive(String(event.data));
    socket.onclose = event => events.closed(event.code, event.reason);
    return {
      send: json => {
        if (socket.readyState === WebSocket.CONNECTING) {
          unsent.push(json);
        } else {
          socket.send(json);
        }
      },
      close: () => {
        abandoned = true;
        socket.close();
      },
    };
  };
