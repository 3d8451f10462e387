import { createHttpClient } from '@Api/httpClient';
import type { PullResponse, PushRecord, PushResult } from '@Api/types';
import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import { buildUser } from '../records';

interface ScriptedFailure {
  status: number;
  /** Omitted for an answer from a proxy. */
  code?: string;
  [detail: string]: unknown;
}

export function buildTokens(name: string) {
  return { accessToken: `access-${name}`, refreshToken: `refresh-${name}` };
}

/** A scripted server behind axios. It merges nothing: tests of merging use the real server. */
export class MemoryServer {
  user = buildUser();
  isReachable = true;
  delayMillis = 0;
  /** By URL. A route fails for as long as it has an entry. */
  readonly failures = new Map<string, ScriptedFailure>();
  readonly requests: { url: string; body: any; params: any; timeMillis: number }[] = [];
  getPushResult: (record: PushRecord) => PushResult = () => ({ status: 'accepted' });

  private readonly pages: Partial<PullResponse>[] = [];
  private endPoll = () => undefined;

  createHttpClient() {
    const client = createHttpClient('http://server.test');
    client.defaults.adapter = (config) => this.handleRequest(config);
    return client;
  }

  /** Makes `page` the answer to the next pull, or to the one that is waiting. */
  publishPage(page: Partial<PullResponse>) {
    this.pages.push(page);
    this.endPoll();
  }

  listRequests(url: string) {
    return this.requests.filter((request) => request.url === url);
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const { url, params } = config;
    const body = config.data && JSON.parse(config.data);
    this.requests.push({ url, body, params, timeMillis: Date.now() });
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (this.delayMillis > 0) await delayRequest(config, this.delayMillis).completion;

    const failure = this.failures.get(url);
    if (failure) {
      const { status, ...data } = failure;
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, {
        status,
        data,
        headers: {},
      });
    }
    if (params?.wait > 0 && this.pages.length === 0) {
      const delay = delayRequest(config, params.wait * 1000);
      this.endPoll = delay.end;
      await delay.completion;
    }
    return {
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
      data: this.buildAnswer(url, body),
    };
  }

  private buildAnswer(url: string, body: any) {
    const serverTime = Date.now();
    switch (url) {
      case '/auth/verify':
      case '/auth/refresh':
        return { ...buildTokens(String(this.requests.length)), user: this.user };
      case '/me':
        this.user = { ...this.user, ...body };
        return this.user;
      case '/sync/push':
      case '/sync/adopt':
        return { results: body.records.map(this.getPushResult), records: [], serverTime };
      case '/sync/pull':
        return {
          records: [],
          roleChanges: [],
          lostProjectIds: [],
          cursor: '1',
          hasMore: false,
          serverTime,
          ...this.pages.shift(),
        };
      default:
        return undefined;
    }
  }
}

/** Holds a request for `delayMillis`, and fails it as axios does on its timeout or signal. */
function delayRequest({ timeout, signal }: InternalAxiosRequestConfig, delayMillis: number) {
  let timer;
  let end;
  const completion = new Promise((resolve, reject) => {
    end = resolve;
    timer =
      delayMillis < timeout
        ? setTimeout(resolve, delayMillis)
        : setTimeout(() => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED)), timeout);
    signal?.addEventListener('abort', () => reject(new CanceledError()));
  }).finally(() => clearTimeout(timer));
  return { completion, end };
}
