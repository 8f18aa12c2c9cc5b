/** A phone for tests: storage that persists, and an app process that can be killed and restarted. */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import * as dateFns from 'date-fns';
import type { SqlConnection } from '../database/types';
import type { PhotoFiles, Services, TokenStorage } from '../services/types';
import { createSqlJsConnection } from './sqlJsConnection';

export interface ApiRequest {
  method: string;
  /** With the query string. */
  path: string;
  authorization: string;
  body: string | FormData | undefined;
}

export interface ApiResponse {
  status: number;
  data?: unknown;
}

/** Rejects when no response arrives. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;

export type App = ReturnType<typeof requireAppModules>;

export const DENIED_PUSH: Services['push'] = {
  register: async () => null,
  getRegistration: async () => null,
  onReceive: () => () => undefined,
};

export class TestDevice {
  app!: App;
  /** The URIs of the photos that await upload, by photo key. */
  readonly photoUris = new Map<string, string>();
  private token: string | null = null;
  private process = new AbortController();

  private constructor(
    readonly connection: SqlConnection,
    private readonly transport: Transport,
    private readonly photoBytes: BlobPart,
  ) {}

  static async create(transport: Transport, photoBytes: BlobPart = ''): Promise<TestDevice> {
    const device = new TestDevice(await createSqlJsConnection(), transport, photoBytes);
    await device.restart();
    return device;
  }

  /** Stops the app at its next use of storage or the network, as the operating system would. */
  async kill(): Promise<void> {
    this.process.abort();
    await setImmediate();
    // ROLLBACK fails when no transaction is open.
    await this.connection.execAsync('ROLLBACK').catch(() => undefined);
  }

  async restart(): Promise<void> {
    await this.kill();
    this.process = new AbortController();
    const { signal } = this.process;
    const { send } = bindToProcess({ send: this.transport }, signal);
    this.app = loadApp(send);
    this.app.registerServices({
      apiUrl: 'http://127.0.0.1',
      tokenStorage: bindToProcess(this.createTokenStorage(), signal),
      photoFiles: {
        ...bindToProcess(this.createPhotoFiles(), signal),
        findUri: (photoKey: string) => this.photoUris.get(photoKey) ?? null,
      },
      push: DENIED_PUSH,
    } as Services);
    await this.app.restoreSession(bindToProcess(this.connection, signal));
  }

  private createTokenStorage(): TokenStorage {
    return {
      read: async () => this.token,
      write: async (token) => void (this.token = token),
      remove: async () => void (this.token = null),
    };
  }

  private createPhotoFiles(): Omit<PhotoFiles, 'findUri'> {
    return {
      save: async (photoKey, sourceUri) => void this.photoUris.set(photoKey, sourceUri),
      createUploadPart: async () => new Blob([this.photoBytes], { type: 'image/jpeg' }),
      remove: async (photoKey) => void this.photoUris.delete(photoKey),
    };
  }
}

/** After `signal` aborts, the asynchronous methods of `target` do nothing and never settle. */
function bindToProcess<Target extends object>(target: Target, signal: AbortSignal): Target {
  const methods = Object.entries(target).map(([name, method]) => [
    name,
    (...parameters: unknown[]) => (signal.aborted ? new Promise(() => {}) : method(...parameters)),
  ]);
  return Object.fromEntries(methods);
}

/** Events only prompt `requestSync`, which tests call directly. */
export class SilentWebSocket {
  close(): void {}
}

/** Loads a separate copy of the app's modules, with their initial state. */
function loadApp(transport: Transport): App {
  Object.assign(globalThis, { WebSocket: SilentWebSocket });
  const client = axios.create({ adapter: (config) => sendThroughTransport(transport, config) });
  let app!: App;
  jest.isolateModules(() => {
    jest.doMock('axios', () => Object.assign(client, { isAxiosError: axios.isAxiosError }));
    jest.doMock('expo-crypto', () => ({ randomUUID }));
    // date-fns has no state and is slow to load, so all copies share it.
    jest.doMock('date-fns', () => dateFns);
    app = requireAppModules();
  });
  return app;
}

function requireAppModules() {
  return {
    ...jest.requireActual<typeof import('../database/connection')>('../database/connection'),
    ...jest.requireActual<typeof import('../services/registry')>('../services/registry'),
    ...jest.requireActual<typeof import('../store/accountStore')>('../store/accountStore'),
    ...jest.requireActual<typeof import('../store/allowance')>('../store/allowance'),
    ...jest.requireActual<typeof import('../store/circleCache')>('../store/circleCache'),
    ...jest.requireActual<typeof import('../store/mealActions')>('../store/mealActions'),
    ...jest.requireActual<typeof import('../store/mealQueries')>('../store/mealQueries'),
    ...jest.requireActual<typeof import('../store/sessionStore')>('../store/sessionStore'),
    ...jest.requireActual<typeof import('../store/subscriptionStore')>(
      '../store/subscriptionStore',
    ),
    ...jest.requireActual<typeof import('../store/weightStore')>('../store/weightStore'),
    ...jest.requireActual<typeof import('../sync/changes')>('../sync/changes'),
    ...jest.requireActual<typeof import('../sync/engine')>('../sync/engine'),
  };
}

export async function sendThroughTransport(
  transport: Transport,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const { status, data } = await transport({
    method: String(config.method).toUpperCase(),
    path: axios.getUri({ url: config.url, params: config.params }),
    authorization: String(config.headers.Authorization),
    body: config.data,
  });
  const response = { status, statusText: '', data, headers: {}, config };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  return response;
}
