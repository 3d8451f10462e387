import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { ApiError, toApiError } from './ApiError';

export const REQUEST_TIMEOUT_MILLIS = 10_000;

export type HttpClient = AxiosInstance;

/** Without `apiUrl`, every request fails with `server_not_configured`. */
export function createHttpClient(apiUrl: string | undefined): HttpClient {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MILLIS });
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<Body>(
  client: HttpClient,
  config: AxiosRequestConfig,
): Promise<Body> {
  if (!client.defaults.baseURL) {
    throw new ApiError('server_not_configured', 'EXPO_PUBLIC_API_URL was not set for this build.');
  }
  const deadlineMillis = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MILLIS);
  try {
    return (await client.request<Body>(config)).data;
  } catch (error) {
    throw toApiError(error, Date.now() >= deadlineMillis);
  }
}
