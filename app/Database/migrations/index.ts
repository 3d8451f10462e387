import { CREATE_RECORD_TABLES } from './001-create-record-tables';

/** Append only: a released migration is never edited. */
export const MIGRATIONS: readonly string[] = [CREATE_RECORD_TABLES];
