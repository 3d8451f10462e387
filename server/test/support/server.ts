import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createDevConfig } from '../../dev/dev-config.js';
import { startMailCatcher } from '../../dev/mail-catcher.js';
import { createApp } from '../../src/create-app.js';
import { DatabaseService } from '../../src/database/database.service.js';
import { Device } from './device.js';

export const createAddress = () => `${randomUUID()}@example.com`;

class TestServer {
  app;
  url;
  databaseUrl;
  mailCatcher;

  async start(databaseUrl, environment = {}, purchaseVerifier?) {
    this.databaseUrl = databaseUrl;
    this.mailCatcher = await startMailCatcher();
    const config = createDevConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: this.mailCatcher.smtpUrl,
      LOG_LEVEL: 'fatal',
      ...environment,
    });
    this.app = await createApp(config, purchaseVerifier);
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
  }

  async stop() {
    if (!this.app) return;
    await this.app.close();
    await this.mailCatcher.close();
    this.app = undefined;
  }

  /** Starts another instance on the same database, until the end of the current test. */
  async startInstance(environment = {}, purchaseVerifier?) {
    const instance = new TestServer();
    await instance.start(this.databaseUrl, environment, purchaseVerifier);
    onTestFinished(() => instance.stop());
    return instance;
  }

  sendRequest(method, path, body?) {
    return supertest(this.url)[method](path).send(body);
  }

  runQuery(sql, values = []) {
    return this.app.get(DatabaseService).query(sql, values);
  }

  getMails(email) {
    return this.mailCatcher.getMails(email);
  }

  async requestCode(email, locale?) {
    await this.sendRequest('post', '/auth/request-code', { email, locale }).expect(204);
    return this.getMails(email.trim()).at(-1).code;
  }

  async signIn(email = createAddress(), locale?) {
    const code = await this.requestCode(email, locale);
    const { body } = await this.sendRequest('post', '/auth/verify', { email, code }).expect(200);
    return new Device(this, body);
  }
}

/** Runs a server on a clone of the migrated template database for the current test file. */
export function setUpServer() {
  const server = new TestServer();
  beforeAll(async () => server.start(await createTemporaryDatabase(inject('templateUrl'))));
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.databaseUrl);
  });
  return server;
}

export function expectError(response, status, code, details = {}) {
  expect({ status: response.status, ...response.body }).toMatchObject({ status, code, ...details });
}
