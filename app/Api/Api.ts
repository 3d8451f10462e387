import { AuthorizedClient } from './AuthorizedClient';
import { type HttpClient, REQUEST_TIMEOUT_MILLIS } from './httpClient';
import type { TokenStorage } from './TokenStorage';
import type { PullQuery, PullResponse, Schemas, SyncRecord } from './types';

/** The routes of a signed-in user. Each method rejects with an `ApiError`. */
export class Api {
  private readonly client: AuthorizedClient;

  constructor(httpClient: HttpClient, tokenStorage: TokenStorage, userId: string) {
    this.client = new AuthorizedClient(httpClient, tokenStorage, userId);
  }

  signOut(): Promise<void> {
    return this.client.sendRequest({ method: 'POST', url: '/auth/sign-out' });
  }

  updateProfile(data: Schemas['ProfileUpdate']): Promise<Schemas['User']> {
    return this.client.sendRequest({ method: 'PATCH', url: '/me', data });
  }

  deleteAccount(): Promise<void> {
    return this.client.sendRequest({ method: 'DELETE', url: '/me' });
  }

  getPlan(): Promise<Schemas['PlanStatus']> {
    return this.client.sendRequest({ method: 'GET', url: '/plan' });
  }

  purchasePlan(data: Schemas['PurchaseRequest']): Promise<Schemas['PlanStatus']> {
    return this.client.sendRequest({ method: 'POST', url: '/plan/purchase', data });
  }

  createInvite(
    projectId: string,
    data: Schemas['InviteRequest'],
  ): Promise<Schemas['InviteResponse']> {
    return this.client.sendRequest({ method: 'POST', url: `/projects/${projectId}/invites`, data });
  }

  resendInvite(memberId: string): Promise<Schemas['InviteResponse']> {
    return this.client.sendRequest({ method: 'POST', url: `/members/${memberId}/resend` });
  }

  changeRole(memberId: string, data: Schemas['MemberUpdate']): Promise<void> {
    return this.client.sendRequest({ method: 'PATCH', url: `/members/${memberId}`, data });
  }

  removeMember(memberId: string): Promise<void> {
    return this.client.sendRequest({ method: 'DELETE', url: `/members/${memberId}` });
  }

  leaveProject(projectId: string): Promise<void> {
    return this.client.sendRequest({ method: 'POST', url: `/projects/${projectId}/leave` });
  }

  transferOwnership(projectId: string, data: Schemas['TransferRequest']): Promise<void> {
    const url = `/projects/${projectId}/transfer`;
    return this.client.sendRequest({ method: 'POST', url, data });
  }

  receiveInstruction(
    instructionId: string,
    data: Schemas['ReceiptRequest'],
    signal?: AbortSignal,
  ): Promise<SyncRecord> {
    const url = `/instructions/${instructionId}/receive`;
    return this.client.sendRequest({ method: 'POST', url, data, signal });
  }

  pushRecords(
    route: 'push' | 'adopt',
    data: Schemas['PushRequest'],
    signal?: AbortSignal,
  ): Promise<Schemas['PushResponse']> {
    return this.client.sendRequest({ method: 'POST', url: `/sync/${route}`, data, signal });
  }

  /** The timeout counts from the end of `params.wait`. */
  pullChanges(params: PullQuery, signal?: AbortSignal): Promise<PullResponse> {
    const timeout = REQUEST_TIMEOUT_MILLIS + (params.wait ?? 0) * 1000;
    return this.client.sendRequest({ method: 'GET', url: '/sync/pull', params, timeout, signal });
  }
}
