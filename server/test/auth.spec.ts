import { CleanupService } from '../src/auth/cleanup.service.js';
import { createAddress, expectError, setUpServer } from './support/server.js';

const server = setUpServer();

const verifyCode = (email, code) => server.sendRequest('post', '/auth/verify', { email, code });
const refreshSession = ({ refreshToken }) =>
  server.sendRequest('post', '/auth/refresh', { refreshToken });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  it('creates a free account in the requested language', async () => {
    const { user } = await server.signIn('sato@example.com', 'ja');
    expect(user).toEqual({
      id: expect.any(String),
      email: 'sato@example.com',
      displayName: 'sato',
      locale: 'ja',
      plan: 'free',
      planExpiresAt: null,
    });
  });

  it('compares addresses trimmed and case-insensitively', async () => {
    const { user } = await server.signIn();
    expect((await server.signIn(` ${user.email.toUpperCase()} `)).user.id).toBe(user.id);
  });

  it.each([
    ['en', 'sign-in code'],
    ['ja', '確認コード'],
    ['zh', '验证码'],
    ['ko', '인증 코드'],
    ['es', 'código de acceso'],
  ])('mails the code in %s', async (locale, subject) => {
    const email = createAddress();
    expect(await server.requestCode(email, locale)).toMatch(/^\d{6}$/);
    expect(server.getMails(email)[0].subject).toContain(subject);
  });

  it("uses the account's language when the request names none", async () => {
    const { user } = await server.signIn(createAddress(), 'es');
    await server.requestCode(user.email);
    expect(server.getMails(user.email)[1].subject).toContain('código');
  });

  it('accepts an address and a code typed in full-width characters', async () => {
    const code = await server.requestCode('li@example.com');
    const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
    await verifyCode('ｌｉ＠example．com', fullWidthCode).expect(200);
  });

  it('accepts the right code after four wrong ones', async () => {
    const email = createAddress();
    const code = await server.requestCode(email);
    for (let attempt = 0; attempt < 4; attempt++) {
      expectError(await verifyCode(email, getWrongCode(code)), 401, 'code_incorrect');
    }
    await verifyCode(email, code).expect(200);
  });

  it('compares only five of many parallel guesses', async () => {
    const email = createAddress();
    const code = await server.requestCode(email);
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => verifyCode(email, getWrongCode(code))),
    );
    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
    expectError(await verifyCode(email, code), 401, 'code_expired');
  });

  it('accepts a code once, also in parallel', async () => {
    const email = createAddress();
    const code = await server.requestCode(email);
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });

  it('refuses a code after ten minutes', async () => {
    const email = createAddress();
    const code = await server.requestCode(email);
    await server.runQuery(
      "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'",
    );
    expectError(await verifyCode(email, code), 401, 'code_expired');
  });

  it('answers a wrong code alike with and without an account', async () => {
    const guessCode = async (email) =>
      (await verifyCode(email, getWrongCode(await server.requestCode(email)))).body;
    const { user } = await server.signIn();
    expect(await guessCode(user.email)).toEqual(await guessCode(createAddress()));
  });

  it('reports an SMTP outage', async () => {
    const instance = await server.startInstance();
    await instance.mailCatcher.close();
    expectError(
      await instance.sendRequest('post', '/auth/request-code', { email: createAddress() }),
      503,
      'mail_unavailable',
    );
  });
});

describe('rate limits', () => {
  const requestCode = (instance, email = createAddress()) =>
    instance.sendRequest('post', '/auth/request-code', { email });

  beforeEach(async () => {
    await server.runQuery('DELETE FROM rate_limits');
  });

  it('limits an address across instances', async () => {
    const first = await server.startInstance({ RATE_LIMIT_CODES_PER_ADDRESS: '1' });
    const second = await server.startInstance({ RATE_LIMIT_CODES_PER_ADDRESS: '1' });
    await requestCode(first, 'kim@example.com').expect(204);
    expectError(await requestCode(second, 'KIM@example.com'), 429, 'rate_limited', {
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('allows requests again after the window', async () => {
    const instance = await server.startInstance({ RATE_LIMIT_SIGN_IN_PER_CLIENT: '1' });
    await requestCode(instance).expect(204);
    await server.runQuery('UPDATE rate_limits SET expires_at = now()');
    await requestCode(instance).expect(204);
  });

  it('limits a client whatever X-Forwarded-For it sends', async () => {
    const instance = await server.startInstance({ RATE_LIMIT_SIGN_IN_PER_CLIENT: '1' });
    await requestCode(instance).set('X-Forwarded-For', '192.0.2.1').expect(204);
    expectError(
      await requestCode(instance).set('X-Forwarded-For', '192.0.2.2'),
      429,
      'rate_limited',
    );
  });

  it('tells clients apart behind a trusted proxy', async () => {
    const instance = await server.startInstance({
      RATE_LIMIT_SIGN_IN_PER_CLIENT: '1',
      TRUST_PROXY_HOPS: '1',
    });
    await requestCode(instance).set('X-Forwarded-For', '192.0.2.1').expect(204);
    await requestCode(instance).set('X-Forwarded-For', '192.0.2.2').expect(204);
    await requestCode(instance).set('X-Forwarded-For', '192.0.2.1').expect(429);
  });
});

describe('sessions', () => {
  it('rotates the tokens', async () => {
    const device = await server.signIn();
    const { body } = await refreshSession(device.session).expect(200);
    expect(body.refreshToken).not.toBe(device.session.refreshToken);
    device.session = body;
    await device.sendRequest('get', '/me').expect(200);
  });

  it('accepts the previous token again after a lost response', async () => {
    const { session } = await server.signIn();
    await refreshSession(session).expect(200);
    const { body } = await refreshSession(session).expect(200);
    await refreshSession(body).expect(200);
  });

  it('keeps a successor valid when a delayed duplicate refresh arrives after it', async () => {
    const { session } = await server.signIn();
    const { body } = await refreshSession(session);
    await refreshSession(session).expect(200);
    await refreshSession(body).expect(200);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const { session: first } = await server.signIn();
    const { body: second } = await refreshSession(first);
    const { body: third } = await refreshSession(second);
    expectError(await refreshSession(first), 401, 'session_expired');
    expectError(await refreshSession(third), 401, 'session_expired');
  });

  it('stores a refresh token as its hash', async () => {
    const { session } = await server.signIn();
    const rows = await server.runQuery('SELECT FROM refresh_tokens WHERE token_hash = sha256($1)', [
      Buffer.from(session.refreshToken),
    ]);
    expect(rows).toHaveLength(1);
  });

  it('invalidates both tokens on sign-out', async () => {
    const device = await server.signIn();
    await device.sendRequest('post', '/auth/sign-out').expect(204);
    expectError(await device.sendRequest('get', '/me'), 401, 'unauthorized');
    expectError(await refreshSession(device.session), 401, 'session_expired');
  });

  it("leaves the account's other sessions signed in", async () => {
    const phone = await server.signIn();
    const desktop = await server.signIn(phone.user.email);
    await phone.sendRequest('post', '/auth/sign-out');
    await desktop.sendRequest('get', '/me').expect(200);
  });

  it('refuses an expired access token', async () => {
    const device = await (await server.startInstance({ ACCESS_TOKEN_TTL_SECONDS: '1' })).signIn();
    await expect
      .poll(async () => (await device.sendRequest('get', '/me')).status, { timeout: 10_000 })
      .toBe(401);
  });

  it('refuses a token signed with another secret', async () => {
    const device = await (await server.startInstance({ AUTH_SECRET: 'x'.repeat(32) })).signIn();
    await device.cloneDevice(server).sendRequest('get', '/me').expect(401);
  });

  it('cleans up expired sessions only', async () => {
    await server.signIn();
    await server.runQuery('UPDATE refresh_tokens SET expires_at = now()');
    const { user } = await server.signIn();
    await server.app.get(CleanupService).deleteExpiredRows();
    expect(await server.runQuery('SELECT user_id FROM sessions')).toEqual([{ user_id: user.id }]);
  });
});
