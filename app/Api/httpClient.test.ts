import { AxiosError } from 'axios';

import { createHttpClient, REQUEST_TIMEOUT_MILLIS, sendRequest } from './httpClient';

/** Sends a request that ends with a network error after `delayMillis`. */
function sendFailingRequest(delayMillis, config = {}) {
  const adapter = async () => {
    jest.advanceTimersByTime(delayMillis);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
  return sendRequest(createHttpClient('https://server.test'), { ...config, adapter });
}

beforeEach(() => jest.useFakeTimers());

it('reports a network error before the deadline as offline', async () => {
  await expect(sendFailingRequest(100)).rejects.toMatchObject({ code: 'offline' });
});

it('reports a network error at the deadline as a timeout', async () => {
  const request = sendFailingRequest(REQUEST_TIMEOUT_MILLIS);
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

it("takes the deadline from the request's own timeout", async () => {
  const request = sendFailingRequest(REQUEST_TIMEOUT_MILLIS, { timeout: 35_000 });
  await expect(request).rejects.toMatchObject({ code: 'offline' });
});
