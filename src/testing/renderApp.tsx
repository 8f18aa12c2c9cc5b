/** The whole app on an in-memory database, a scripted API and stand-in services. */
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import type { ReactTestRendererNode } from 'react-test-renderer';
import { App } from '../app/App';
import type { Services } from '../services/types';
import type { ScriptedApi } from './scriptedApi';
import { DENIED_PUSH, sendThroughTransport, SilentWebSocket } from './testDevice';

function createServices(): Services {
  let token: string | null = null;
  const doNothing = async () => undefined;
  const subscribe = () => () => undefined;
  return {
    apiUrl: 'http://127.0.0.1',
    tokenStorage: {
      read: async () => token,
      write: async (newToken) => void (token = newToken),
      remove: async () => void (token = null),
    },
    photoFiles: {
      save: doNothing,
      findUri: () => null,
      createUploadPart: async () => new Blob([]),
      remove: doNothing,
    },
    billing: {
      managementUrl: 'https://example.com',
      getPlans: async () => [
        { id: 'yearly', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' },
      ],
      purchase: async () => ({ outcome: 'cancelled' }),
      restore: async () => [],
      status: async () => [],
      onStatusChange: subscribe,
    },
    push: DENIED_PUSH,
    reminders: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      replaceAll: doNothing,
      onOpen: subscribe,
    },
    sharing: { share: doNothing, clear: doNothing },
  };
}

/** Starts the app. Pass the result as `services` to start it again with the same session. */
export function renderApp(api: ScriptedApi, services = createServices()): Services {
  Object.assign(globalThis, { WebSocket: SilentWebSocket });
  axios.defaults.adapter = (config) => sendThroughTransport(api.transport, config);
  render(<App services={services} />);
  return services;
}

/** The strings outside any `Text`, which a browser shows and React Native rejects. */
export function listBareStrings(
  nodes = [screen.toJSON() ?? []].flat() as ReactTestRendererNode[],
): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return node;
    return node.type === 'Text' ? [] : listBareStrings(node.children ?? []);
  });
}
