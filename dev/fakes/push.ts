/** A stand-in for APNs and FCM. Its counterpart on the server is backend/dev/fake_push.py. */
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Push, PushEvent, PushRegistration } from '../../src/services/push';
import { getDevApiUrl } from '../apiUrl';

interface FakeNotification {
  text: string;
  mealId: string;
}

interface FakePushState {
  /** The simulated user's answer to the permission prompt. */
  isAllowed: boolean;
  wasPrompted: boolean;
  notifications: FakeNotification[];
}

export const useFakePush = create<FakePushState>(() => ({
  isAllowed: true,
  wasPrompted: false,
  notifications: [],
}));

const token = randomUUID();
const listeners = new Set<(event: PushEvent) => void>();
let socket: WebSocket | null = null;

function emitEvent(event: PushEvent): void {
  listeners.forEach((listener) => listener(event));
}

function openSocket(): void {
  socket = new WebSocket(`${getDevApiUrl().replace(/^http/, 'ws')}/dev/push/${token}`);
  socket.onclose = () => (socket = null);
  socket.onmessage = (message) => {
    const notification: FakeNotification = JSON.parse(message.data);
    useFakePush.setState(({ notifications }) => ({
      notifications: [notification, ...notifications],
    }));
    emitEvent({ mealId: notification.mealId, opened: false });
  };
}

async function getRegistration(): Promise<PushRegistration | null> {
  const { isAllowed, wasPrompted } = useFakePush.getState();
  if (!isAllowed || !wasPrompted) return null;
  if (socket === null) openSocket();
  return { platform: 'ios', token };
}

export function simulateNotificationTap(notification: FakeNotification): void {
  useFakePush.setState(({ notifications }) => ({
    notifications: notifications.filter((other) => other !== notification),
  }));
  emitEvent({ mealId: notification.mealId, opened: true });
}

export function createFakePush(): Push {
  return {
    register() {
      useFakePush.setState({ wasPrompted: true });
      return getRegistration();
    },
    getRegistration,
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
