import { getServices } from '../services/registry';
import { getBackoffDelay } from '../utils/backoff';

/** `connected` and `disconnected` report the socket; the others prompt a refresh. */
export type ServerEvent = 'connected' | 'disconnected' | 'sync' | 'circle';

/** Keeps a WebSocket open until the returned function is called. */
export function connectToEvents(token: string, onEvent: (event: ServerEvent) => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(`${getServices().apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      failureCount = 0;
      onEvent(JSON.parse(message.data).type);
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, getBackoffDelay(failureCount++));
      onEvent('disconnected');
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
