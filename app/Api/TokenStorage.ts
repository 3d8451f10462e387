import type { Tokens } from './types';

/** Keyed by user, so that one account's queue can never be sent with another account's token. */
export interface TokenStorage {
  readTokens(userId: string): Promise<Tokens | null>;
  writeTokens(userId: string, tokens: Tokens): Promise<void>;
  deleteTokens(userId: string): Promise<void>;
}

/** A storage that forgets its tokens with the process. */
export function createMemoryTokenStorage(): TokenStorage {
  const tokensByUserId = new Map<string, Tokens>();
  return {
    readTokens: async (userId) => tokensByUserId.get(userId) ?? null,
    writeTokens: async (userId, tokens) => void tokensByUserId.set(userId, tokens),
    deleteTokens: async (userId) => void tokensByUserId.delete(userId),
  };
}
