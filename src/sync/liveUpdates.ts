import { connectToEvents, type ServerEvent } from '../api/events';
import { requestSync } from './engine';

type Listener = (event: ServerEvent) => void;

const listeners = new Set<Listener>();
let disconnect: (() => void) | undefined;

/** Replaces the current connection, which may have died silently while the app was suspended. */
export function startLiveUpdates(token: string): void {
  stopLiveUpdates();
  disconnect = connectToEvents(token, (event) => {
    // After `disconnected`, the attempt reveals whether the device is offline or signed out.
    if (event !== 'circle') void requestSync();
    listeners.forEach((listener) => listener(event));
  });
}

export function stopLiveUpdates(): void {
  disconnect?.();
  disconnect = undefined;
}

export function subscribeToServerEvents(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
