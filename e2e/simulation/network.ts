import { readFileSync } from 'node:fs';
import { TestDevice, type ApiRequest, type ApiResponse } from '../../src/testing/testDevice';
import { API_URL } from '../support/addresses';
import type { Random } from './random';

const PHOTO_BYTES = readFileSync('backend/dev/photos/coffee.jpg');
const FAULTS = ['droppedRequest', 'droppedResponse', 'gatewayError', 'duplicate'] as const;

export interface Exchange {
  request: ApiRequest;
  response: ApiResponse;
}

/** One device's connection to the real API. */
export class Network {
  isOnline = true;
  faultPercentage = 0;
  /** Each request that reached the API, with the API's response, oldest first. */
  readonly exchanges: Exchange[] = [];
  private lastDelivery: Promise<unknown> = Promise.resolve();

  constructor(private readonly random: Random) {}

  createDevice(): Promise<TestDevice> {
    return TestDevice.create((request) => this.send(request), PHOTO_BYTES);
  }

  /** Resolves once the API has answered the last request. */
  async waitUntilIdle(): Promise<void> {
    await this.lastDelivery;
  }

  async deliver(request: ApiRequest): Promise<ApiResponse> {
    const { method, path, authorization, body } = request;
    const contentType = typeof body === 'string' && { 'Content-Type': 'application/json' };
    const headers = { Authorization: authorization, ...contentType };
    const httpResponse = await fetch(API_URL + path, { method, headers, body });
    const text = await httpResponse.text();
    const isJson = httpResponse.headers.get('Content-Type') === 'application/json';
    const response = {
      status: httpResponse.status,
      data: isJson && text ? JSON.parse(text) : text,
    };
    this.exchanges.push({ request, response });
    return response;
  }

  private async send(request: ApiRequest): Promise<ApiResponse> {
    const fault = this.random.drawBoolean(this.faultPercentage) && this.random.pickItem(FAULTS);
    if (!this.isOnline || fault === 'droppedRequest') throw new Error('The request was dropped');
    const delivery = Promise.all([
      this.deliver(request),
      fault === 'duplicate' && this.deliver(request),
    ]);
    this.lastDelivery = delivery;
    const [response] = await delivery;
    if (fault === 'droppedResponse') throw new Error('The response was dropped');
    return fault === 'gatewayError' ? { status: 504 } : response;
  }
}
