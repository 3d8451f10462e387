import type { TypedRecord } from '@Types/changes';
import { createSerialQueue } from '@Utils/createSerialQueue';

import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './SqlConnection';

export interface Transaction {
  sql: SqlConnection;
  /** The device's time at the start of the transaction, in epoch milliseconds. */
  nowMillis: number;
  /** The records written so far. Commit listeners receive them. */
  writtenRecords: TypedRecord[];
  /** True once the transaction has added to the pending queue. */
  hasQueuedChanges: boolean;
  /** Called after a successful commit, before the next operation starts. */
  commitCallbacks: (() => void)[];
}

type CommitListener = (writtenRecords: readonly TypedRecord[], hasQueuedChanges: boolean) => void;

/**
 * One SQLite file. Reads and writes run one at a time, so that a read never sees an open
 * transaction. A callback must use the connection that it is given: calling `read` or `write`
 * inside one would deadlock.
 */
export class Database {
  private readonly listeners = new Set<CommitListener>();
  private readonly enqueueOperation = createSerialQueue();

  private constructor(
    private readonly sql: SqlConnection,
    /** The device's time, in epoch milliseconds. */
    readonly getTime: () => number,
  ) {}

  static async open(sql: SqlConnection, getTime = (): number => Date.now()): Promise<Database> {
    try {
      // With synchronous = FULL, a committed edit also survives a power loss.
      await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
      // In a browser, temporary files would take handles from expo-sqlite's fixed pool.
      await sql.execAsync('PRAGMA temp_store = MEMORY;');
      // Up to 32 MB, which holds the pages of the largest site. The default is 2 MB.
      await sql.execAsync('PRAGMA cache_size = -32000;');
      await migrateDatabase(sql);
    } catch (error) {
      await sql.closeAsync();
      throw error;
    }
    return new Database(sql, getTime);
  }

  read<Result>(query: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(() => query(this.sql));
  }

  /** Runs `work` in one transaction, and notifies the listeners before the next operation. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueueOperation(async () => {
      const transaction: Transaction = {
        sql: this.sql,
        nowMillis: this.getTime(),
        writtenRecords: [],
        hasQueuedChanges: false,
        commitCallbacks: [],
      };
      const result = await runInTransaction(this.sql, () => work(transaction));
      this.listeners.forEach((listener) =>
        listener(transaction.writtenRecords, transaction.hasQueuedChanges),
      );
      transaction.commitCallbacks.forEach((callback) => callback());
      return result;
    });
  }

  /** Calls `listener` after every commit. Returns a function that unsubscribes. */
  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueueOperation(() => this.sql.closeAsync());
  }
}
