// The routes that need no bearer token.
import { type HttpClient, sendRequest } from './httpClient';
import type { Schemas } from './types';

export function requestCode(client: HttpClient, data: Schemas['CodeRequest']): Promise<void> {
  return sendRequest(client, { method: 'POST', url: '/auth/request-code', data });
}

export function verifyCode(
  client: HttpClient,
  data: Schemas['VerifyRequest'],
): Promise<Schemas['Session']> {
  return sendRequest(client, { method: 'POST', url: '/auth/verify', data });
}

export function refreshSession(
  client: HttpClient,
  data: Schemas['RefreshRequest'],
): Promise<Schemas['Session']> {
  return sendRequest(client, { method: 'POST', url: '/auth/refresh', data });
}
