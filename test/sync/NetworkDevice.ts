import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { createHttpClient } from '@Api/httpClient';
import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { TestServer } from '../../dev/serverProcess';
import { TestDevice } from './TestDevice';

export type Interceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

export const passRequest: Interceptor = (config, sendRequest) => sendRequest(config);

export const dropRequest: Interceptor = async () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

export const dropResponse: Interceptor = async (config, sendRequest) => {
  await sendRequest(config).catch(() => undefined);
  return dropRequest(config, sendRequest);
};

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A device that reaches the real server through a replaceable `interceptor`. */
export class NetworkDevice extends TestDevice {
  interceptor = passRequest;

  constructor(private readonly server: TestServer) {
    super(createHttpClient(server.apiUrl));
    // Reusing a socket that the server has just closed would fail a request at random.
    this.services.httpClient.defaults.httpAgent = new Agent({ keepAlive: false });
    this.services.httpClient.defaults.adapter = (config) =>
      this.interceptor(config, axios.getAdapter('http'));
  }

  async signIn(email = createEmail()) {
    await this.session.requestCode(email, 'en');
    await this.session.signIn(email, await this.server.readSignInCode(email));
    await this.syncNow();
    return this;
  }

  async goOffline() {
    await this.syncNow();
    this.interceptor = dropRequest;
  }

  /** Runs `action` after the server has handled the next request, before the device sees that. */
  runDuringNextRequest(action: () => unknown) {
    const previousInterceptor = this.interceptor;
    this.interceptor = (config, sendRequest) => {
      this.interceptor = previousInterceptor;
      return sendRequest(config).finally(action);
    };
  }
}

export async function launchSignedInDevice(server: TestServer, email?: string) {
  return (await new NetworkDevice(server).launchApp()).signIn(email);
}

/** Reconnects the devices, and syncs them in the given order until all have every edit. */
export async function syncDevices(...devices: NetworkDevice[]) {
  for (const device of [...devices, ...devices]) {
    device.interceptor = passRequest;
    await device.syncNow();
    expect(device.failure).toBeNull();
  }
}

/** Returns the new member's device, after its first pull, and the id of the membership. */
export async function addMember(
  server: TestServer,
  owner: NetworkDevice,
  projectId: string,
  role: 'editor' | 'viewer',
) {
  const email = createEmail();
  const { membership } = await owner.session.callApi((api) =>
    api.createInvite(projectId, { email, role }),
  );
  return { member: await launchSignedInDevice(server, email), memberId: membership.id };
}
