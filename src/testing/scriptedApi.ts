/**
 * A stand-in for the API whose answers a test scripts. It holds none of the server's rules;
 * e2e/simulation runs the same code against the real API.
 */
import type { Profile, Schemas } from '../api/types';
import { buildMeal, buildSession, buildWeight } from './builders';
import { TestDevice, type ApiRequest, type ApiResponse } from './testDevice';

type Responder = (request: ApiRequest) => ApiResponse | Promise<ApiResponse>;

export class ScriptedApi {
  isReachable = true;
  /** The requests other than GET that arrived, oldest first. */
  readonly writes: ApiRequest[] = [];
  /** The `cursor` of each pull that arrived. */
  readonly pullCursors: number[] = [];
  profile: Profile = buildSession().profile;
  private readonly respondersByRoute = new Map<string, Responder>();
  private readonly queuedPages: Partial<Schemas['SyncPage']>[] = [];

  /** Each write as `METHOD /path`. */
  listWrittenRoutes(): string[] {
    return this.writes.map(formatRoute);
  }

  listWrittenBodies(): unknown[] {
    return this.writes.map(parseBody);
  }

  /** `route` is `METHOD /path`, without a query string. */
  setResponder(route: string, responder: Responder): void {
    this.respondersByRoute.set(route, responder);
  }

  setError(route: string, status: number, code?: string): void {
    this.setResponder(route, () => ({ status, data: { code } }));
  }

  resetResponders(): void {
    this.respondersByRoute.clear();
  }

  /** Each pull receives the next queued page, or else an empty one. */
  queuePage(page: Partial<Schemas['SyncPage']>): void {
    this.queuedPages.push(page);
  }

  readonly transport = async (request: ApiRequest): Promise<ApiResponse> => {
    if (!this.isReachable) throw new Error('The network is unreachable');
    if (request.method !== 'GET') this.writes.push(request);
    const responder = this.respondersByRoute.get(formatRoute(request));
    return responder ? responder(request) : { status: 200, data: this.buildSuccess(request) };
  };

  /** A write succeeds with an entity that has the request's id and fields. */
  private buildSuccess(request: ApiRequest): unknown {
    const [, resource, pathId] = request.path.split(/[/?]/);
    const fields = { id: pathId, ...parseBody(request) };
    switch (resource) {
      case 'sync':
        return this.buildPage(Number(request.path.split('=')[1]));
      case 'meals':
        return buildMeal({ ...fields, foods: [] });
      case 'weights':
        return buildWeight(fields);
      case 'me':
        return (this.profile = { ...this.profile, ...parseBody(request) });
      default:
        return undefined;
    }
  }

  private buildPage(cursor: number): Schemas['SyncPage'] {
    this.pullCursors.push(cursor);
    return {
      cursor,
      hasMore: false,
      profile: this.profile,
      guides: [],
      meals: [],
      weights: [],
      deletedMealIds: [],
      deletedWeightIds: [],
      ...this.queuedPages.shift(),
    };
  }
}

/** A device that is signed in to `api` and has pulled `page`. */
export async function createSignedInDevice(
  api: ScriptedApi,
  page: Partial<Schemas['SyncPage']> = {},
): Promise<TestDevice> {
  const device = await TestDevice.create(api.transport);
  api.queuePage(page);
  await device.app.adoptSession(buildSession(api.profile));
  await device.app.requestSync();
  return device;
}

function formatRoute({ method, path }: ApiRequest): string {
  return `${method} ${path.split('?')[0]}`;
}

function parseBody({ body }: ApiRequest): object {
  return typeof body === 'string' ? JSON.parse(body) : {};
}
