import { EventEmitter } from 'node:events';

import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import type pg from 'pg';

import { describeError } from '../common/logging.js';
import { DatabaseService } from '../database/database.service.js';
import { SCOPE_CHANNEL } from '../records/scopes.repository.js';

const RECONNECT_DELAY_MS = 500;
const ALL_SCOPES_EVENT = 'all';

/** Relays the commits of all server instances, over one LISTEN connection. */
@Injectable()
export class ScopeListenerService implements OnModuleInit, OnModuleDestroy {
  isShuttingDown = false;

  private readonly logger = new Logger(ScopeListenerService.name);
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly database: DatabaseService) {}

  /** Calls `listener` when one of `scopeIds` may have changed, and at shutdown. */
  subscribeToScopes(scopeIds: string[], listener: () => void): () => void {
    const events = [ALL_SCOPES_EVENT, ...scopeIds];
    for (const event of events) this.emitter.on(event, listener);
    return () => {
      for (const event of events) this.emitter.off(event, listener);
    };
  }

  async onModuleInit(): Promise<void> {
    await this.openConnection();
  }

  async onModuleDestroy(): Promise<void> {
    this.isShuttingDown = true;
    clearTimeout(this.reconnectTimer);
    this.emitter.emit(ALL_SCOPES_EVENT);
    await this.client?.end();
  }

  private async openConnection(): Promise<void> {
    const client = this.database.createClient();
    this.client = client;
    client.on('notification', ({ payload = ALL_SCOPES_EVENT }) => this.emitter.emit(payload));
    client.on('error', (error) => this.scheduleReconnect(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${SCOPE_CHANNEL}`);
      // Notifications sent while disconnected are lost.
      this.emitter.emit(ALL_SCOPES_EVENT);
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (this.isShuttingDown || failedClient !== this.client) return;
    this.logger.warn(describeError('listener_disconnected', error));
    this.client = undefined;
    void failedClient.end();
    this.reconnectTimer = setTimeout(() => void this.openConnection(), RECONNECT_DELAY_MS);
  }
}
