import type { TestDevice } from '../../src/testing/testDevice';
import { callApi, type Account } from '../support/accounts';
import type { ExpectedState } from './expectedState';
import { Network } from './network';
import { Random } from './random';
import { UserActions } from './userActions';

const FAULT_PERCENTAGE = 25;
/** Creations and deletions are harmless at any later time; a late edit counts as the newest. */
const REDELIVERABLE_ROUTE = /^(DELETE |POST \/(meals|weights)$|POST .*\/foods$)/;

/** A signed-in device, its unreliable network and its user. */
export class SimulatedPhone {
  private session!: Account;

  private constructor(
    readonly name: string,
    readonly device: TestDevice,
    readonly network: Network,
    private readonly email: string,
    private readonly random: Random,
    private readonly expectedState: ExpectedState,
  ) {}

  static async create(
    name: string,
    { profile }: Account,
    random: Random,
    expectedState: ExpectedState,
  ): Promise<SimulatedPhone> {
    const network = new Network(new Random(random.drawInteger(0, 2 ** 30)));
    network.faultPercentage = FAULT_PERCENTAGE;
    const device = await network.createDevice();
    const phone = new SimulatedPhone(name, device, network, profile.email, random, expectedState);
    await phone.signInIfSignedOut();
    return phone;
  }

  /** Resolves to the step's name. Synchronization continues in the background. */
  async performRandomStep(): Promise<string> {
    await this.signInIfSignedOut();
    if (this.random.drawBoolean(70)) return this.createActions().performRandomAction();
    const [name, step] = this.random.pickItem(
      Object.entries<() => Promise<void>>({
        goOffline: async () => void (this.network.isOnline = false),
        goOnline: () => this.reconnect(),
        returnToForeground: () => this.reconnect(),
        restart: () => this.restart(),
        expireToken: () => this.expireToken(),
        redeliverRequest: () => this.redeliverRequest(),
        endUndoPeriod: async () => jest.advanceTimersByTime(this.device.app.UNDO_PERIOD_MS),
      }),
    );
    await step();
    return name;
  }

  /** Ends the faults and makes one attempt to empty the outbox. Resolves to whether it is empty. */
  async drainOutbox(): Promise<boolean> {
    const { app } = this.device;
    this.network.faultPercentage = 0;
    this.network.isOnline = true;
    await app.requestSync();
    await this.signInIfSignedOut();
    await app.releaseDeletions();
    await app.requestSync();
    for (const meal of await app.readMeals({})) {
      if (meal.rejectionCode !== null) await this.createActions().resolveRejection(meal.id);
    }
    return app.useAccountStore.getState().unsentChangeCount === 0;
  }

  private createActions(): UserActions {
    return new UserActions(this.device.app, this.name, this.random, this.expectedState);
  }

  private async signInIfSignedOut(): Promise<void> {
    if (this.device.app.useSessionStore.getState().phase === 'signedIn') return;
    this.session = await callApi(null, 'POST', '/dev/sign-in', { email: this.email });
    await this.device.app.adoptSession(this.session);
  }

  private async reconnect(): Promise<void> {
    this.network.isOnline = true;
    await this.device.app.resumeSession();
  }

  private async restart(): Promise<void> {
    await this.device.kill();
    await this.network.waitUntilIdle();
    await this.device.restart();
  }

  private async expireToken(): Promise<void> {
    const authorization = `Bearer ${this.session.token}`;
    const request = { method: 'DELETE', path: '/auth/session', authorization, body: undefined };
    await this.network.deliver(request);
  }

  private async redeliverRequest(): Promise<void> {
    const exchanges = this.network.exchanges.filter(
      ({ request, response }) =>
        response.status < 300 && REDELIVERABLE_ROUTE.test(`${request.method} ${request.path}`),
    );
    if (exchanges.length > 0) await this.network.deliver(this.random.pickItem(exchanges).request);
  }
}
