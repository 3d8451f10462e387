import type { AxiosRequestConfig } from 'axios';

import { ApiError, hasErrorCode } from './ApiError';
import { type HttpClient, sendRequest } from './httpClient';
import { refreshSession } from './signInRequests';
import type { TokenStorage } from './TokenStorage';
import type { Tokens } from './types';

/** Sends requests with one user's bearer token, and refreshes it when the server refuses it. */
export class AuthorizedClient {
  private pendingRefresh: Promise<Tokens> | null = null;

  constructor(
    private readonly httpClient: HttpClient,
    private readonly tokenStorage: TokenStorage,
    private readonly userId: string,
  ) {}

  async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const tokens = await this.readTokens();
    try {
      return await this.sendWithToken<Body>(config, tokens);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    // Refresh tokens rotate, and the server ends a session that reuses an old one.
    this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => (this.pendingRefresh = null));
    return this.sendWithToken(config, await this.pendingRefresh);
  }

  private sendWithToken<Body>(config: AxiosRequestConfig, tokens: Tokens): Promise<Body> {
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    return sendRequest(this.httpClient, { ...config, headers });
  }

  private async readTokens(): Promise<Tokens> {
    const tokens = await this.tokenStorage.readTokens(this.userId);
    if (!tokens) throw new ApiError('session_expired', 'No tokens are stored for the user.');
    return tokens;
  }

  private async refreshTokens(refusedTokens: Tokens): Promise<Tokens> {
    const storedTokens = await this.readTokens();
    const isAlreadyRefreshed = storedTokens.refreshToken !== refusedTokens.refreshToken;
    if (isAlreadyRefreshed) return storedTokens;

    const { accessToken, refreshToken } = await refreshSession(this.httpClient, {
      refreshToken: storedTokens.refreshToken,
    });
    await this.tokenStorage.writeTokens(this.userId, { accessToken, refreshToken });
    return { accessToken, refreshToken };
  }
}
