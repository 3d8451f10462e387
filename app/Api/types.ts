import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];

export type PullQuery = NonNullable<operations['pullChanges']['parameters']['query']>;
export type PullResponse = Schemas['PullResponse'];
export type PushRecord = Schemas['PushRecord'];
export type PushResult = Schemas['PushResult'];
export type SyncRecord = Schemas['SyncRecord'];
export type Tokens = Pick<Schemas['Session'], 'accessToken' | 'refreshToken'>;
