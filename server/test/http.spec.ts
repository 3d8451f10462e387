import { ModulesContainer, Reflector } from '@nestjs/core';
import { v7 as uuidV7 } from 'uuid';

import openApiDocument from '../openapi.json' with { type: 'json' };
import { describeError } from '../src/common/logging.js';
import { IS_PUBLIC_KEY } from '../src/common/route.decorators.js';
import { parseConfig } from '../src/config/config.js';
import { expectError, setUpServer } from './support/server.js';

const PUBLIC_PATHS = ['/auth/request-code', '/auth/verify', '/auth/refresh', '/health'];
const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => ({ method, path })),
);

const server = setUpServer();

describe('authentication', () => {
  it('is declared by every route', () => {
    const controllers = [...server.app.get(ModulesContainer).values()].flatMap((module) => [
      ...module.controllers.values(),
    ]);
    const declarations = controllers.flatMap(({ metatype }) =>
      Object.getOwnPropertyNames(metatype.prototype)
        .map((name) => metatype.prototype[name])
        .filter((handler) => Reflect.hasMetadata('method', handler))
        .map((handler) => new Reflector().getAllAndOverride(IS_PUBLIC_KEY, [handler, metatype])),
    );
    expect(declarations).toEqual(ROUTES.map(() => expect.any(Boolean)));
  });

  it.each(ROUTES)(
    'is required on $method $path unless the route is public',
    async ({ method, path }) => {
      const { body } = await server.sendRequest(method, path.replace('{id}', uuidV7()));
      expect(body.code === 'unauthorized').toBe(!PUBLIC_PATHS.includes(path));
    },
  );
});

describe('malformed requests', () => {
  let device;

  beforeAll(async () => {
    device = await server.signIn();
  });

  it.each([
    ['post', '/auth/request-code', { email: 'sato' }, 'email'],
    ['post', '/auth/request-code', { email: 'a@example.com, b@example.com' }, 'email'],
    ['post', '/auth/request-code', { email: 'a@example.com', locale: 'fr' }, 'locale'],
    ['post', '/auth/request-code', undefined, 'body'],
    ['post', '/auth/verify', { email: 'a@example.com', code: 123456 }, 'code'],
    ['post', '/auth/refresh', {}, 'refreshToken'],
    ['patch', '/me', { displayName: 'a\0' }, 'displayName'],
    ['post', '/plan/purchase', {}, 'planId'],
    ['patch', '/members/1', { role: 'viewer' }, 'id'],
    ['post', '/projects/:id/transfer', { memberId: '' }, 'memberId'],
    ['post', '/instructions/:id/receive', { receivedAt: 'noon' }, 'receivedAt'],
    ['post', '/sync/push', { records: {} }, 'records'],
    ['post', '/sync/adopt', [], 'body'],
    ['get', '/sync/pull?wait=600', undefined, 'wait'],
    ['get', '/sync/pull?limit=0', undefined, 'limit'],
    ['get', '/sync/pull?since=a&since=b', undefined, 'since'],
  ])('on %s %s with %j name the field', async (method, path, body, field) => {
    expectError(
      await device.sendRequest(method, path.replace(':id', uuidV7()), body),
      400,
      'invalid_request',
      { field },
    );
  });

  it.each([
    ['truncated', '{"records": ['],
    ['deeply nested', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ])('with %s JSON get a 400', async (_description, json) => {
    expectError(
      await device.sendRequest('post', '/sync/push').type('json').send(json),
      400,
      'invalid_request',
    );
  });

  it('with a broken percent-encoding get a 400', async () => {
    expectError(await device.sendRequest('delete', '/members/%E0%A4'), 400, 'invalid_request');
  });

  it('to an unknown path get a 404', async () => {
    expectError(await device.sendRequest('get', '/invoices'), 404, 'not_found');
  });
});

describe('configuration', () => {
  it.each(['DATABASE_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM'])(
    'has no default for %s',
    (name) => {
      expect(() => parseConfig({})).toThrow(name);
    },
  );

  it.each([
    ['https://app.example.com', 'https://app.example.com'],
    ['https://other.example.com', undefined],
  ])('decides whether a browser at %s may call', async (origin, expected) => {
    const instance = await server.startInstance({
      CORS_ORIGINS: 'http://localhost:8081, https://app.example.com',
    });
    const { headers } = await instance
      .sendRequest('get', '/health')
      .set('Origin', origin)
      .expect(200);
    expect(headers['access-control-allow-origin']).toBe(expected);
  });
});

it('reports a missing database on the health route', async () => {
  const instance = await server.startInstance({ DATABASE_URL: `${server.databaseUrl}_missing` });
  expectError(await instance.sendRequest('get', '/health'), 503, 'service_unavailable');
});

it('logs an error without the values that its message quotes', () => {
  const error = Object.assign(new Error('Key (email)=(sato@example.com) exists'), {
    code: '23505',
  });
  const entry = describeError('request_failed', error);
  expect(entry).toMatchObject({ errorCode: '23505' });
  expect(JSON.stringify(entry)).not.toContain('sato');
});
