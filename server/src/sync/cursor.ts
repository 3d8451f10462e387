import { ApiError } from '../common/api-error.js';
import type { SyncState, UserScope } from '../records/scopes.repository.js';

// A cursor is `<epoch>` followed by `.<scope number delta><access letter><version>` per scope, with
// numbers in lower-case base 36: about 8 URL-safe characters a project. It grants nothing.

const RADIX = 36;
const CURSOR_PATTERN = /^[0-9a-z]{1,10}(\.[0-9a-z]{1,10}[A-Z][0-9a-z]{1,10})*$/;
const LETTER_BY_ROLE = { owner: 'O', editor: 'E', viewer: 'V' };

interface ScopePosition {
  /** What the user could read when `version` was delivered. */
  accessLetter: string;
  version: number;
}

export interface Cursor {
  epoch: number;
  /** By scope number. */
  positions: Map<number, ScopePosition>;
}

function getAccessLetter({ role, isDeleted }: UserScope): string {
  if (!role) return 'N';
  return isDeleted ? 'D' : LETTER_BY_ROLE[role];
}

/** Returns undefined when the scope is new to `cursor` or the user's access to it has changed. */
export function getDeliveredVersion(cursor: Cursor, scope: UserScope): number | undefined {
  const position = cursor.positions.get(scope.number);
  return position?.accessLetter === getAccessLetter(scope) ? position.version : undefined;
}

export function setDeliveredVersion(cursor: Cursor, scope: UserScope, version: number): void {
  cursor.positions.set(scope.number, { accessLetter: getAccessLetter(scope), version });
}

/** Whether `cursor` has seen commits that the database lacks, as after restoring a backup. */
export function isCursorAhead(cursor: Cursor, { epoch, scopes }: SyncState): boolean {
  const versions = new Map(scopes.map(({ number, version }) => [number, version]));
  return (
    cursor.epoch !== epoch ||
    [...cursor.positions].some(([number, { version }]) => version > (versions.get(number) ?? -1))
  );
}

/** An empty `text` gives the initial cursor of `currentEpoch`. */
export function parseCursor(text: string, currentEpoch: number): Cursor {
  const positions = new Map<number, ScopePosition>();
  if (text === '') return { epoch: currentEpoch, positions };
  if (!CURSOR_PATTERN.test(text)) {
    throw new ApiError('invalid_cursor', 'since: Malformed cursor', { field: 'since' });
  }

  const [epoch, ...entries] = text.split('.');
  let number = 0;
  for (const entry of entries) {
    const [delta, accessLetter, version] = entry.split(/([A-Z])/);
    number += parseInt(delta, RADIX);
    positions.set(number, { accessLetter, version: parseInt(version, RADIX) });
  }
  return { epoch: parseInt(epoch, RADIX), positions };
}

export function formatCursor({ epoch, positions }: Cursor): string {
  let text = epoch.toString(RADIX);
  let previousNumber = 0;
  for (const [number, { accessLetter, version }] of [...positions].sort(([a], [b]) => a - b)) {
    text += `.${(number - previousNumber).toString(RADIX)}${accessLetter}${version.toString(RADIX)}`;
    previousNumber = number;
  }
  return text;
}
