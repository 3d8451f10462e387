import { randomBytes } from 'node:crypto';

/** Shared by all devices, so that an edit written later in a test has the later timestamp. */
let lastMillis = Date.now() - 60 * 60 * 1000;

/** A signed-in client that keeps a cursor and the records that it has pulled. */
export class Device {
  deviceId = randomBytes(6).toString('hex');
  cursor = '';
  records = new Map();

  constructor(
    public server,
    public session,
  ) {}

  get user() {
    return this.session.user;
  }

  /** Returns another device of the same account, which has pulled nothing. */
  cloneDevice(server = this.server) {
    return new Device(server, this.session);
  }

  createTimestamp(millis = ++lastMillis) {
    return `${millis}-0000-${this.deviceId}`;
  }

  /** Returns a stamped change of `fields` in the record that `target` identifies. */
  createEdit({ type, id, projectId }, fields, baseTimestamps?) {
    return { type, id, projectId, fields, timestamp: this.createTimestamp(), baseTimestamps };
  }

  sendRequest(method, path, body?) {
    return this.server
      .sendRequest(method, path, body)
      .auth(this.session.accessToken, { type: 'bearer' });
  }

  /** Stamps the changes that have no timestamp, and returns the response body. */
  async pushChanges(changes, { path = '/sync/push', ...body } = {}) {
    const records = changes.map((change) => ({ timestamp: this.createTimestamp(), ...change }));
    return (await this.sendRequest('post', path, { records, ...body }).expect(200)).body;
  }

  async pushChange(change) {
    return (await this.pushChanges([change])).results[0];
  }

  pushEdit(target, fields, baseTimestamps?) {
    return this.pushChange(this.createEdit(target, fields, baseTimestamps));
  }

  /** Pushes `change`, which must be accepted, and returns it with its timestamp. */
  async createRecord(change) {
    const stampedChange = this.createEdit(change, change.fields);
    expect(await this.pushChange(stampedChange)).toMatchObject({ status: 'accepted' });
    return stampedChange;
  }

  async pullPage(query = {}) {
    const { body } = await this.sendRequest('get', '/sync/pull')
      .query({ since: this.cursor, ...query })
      .expect(200);
    this.cursor = body.cursor;
    for (const entry of body.records) this.records.set(entry.record.id, entry);
    return body;
  }

  async pullAllPages(query = {}) {
    const pages = [await this.pullPage(query)];
    while (pages.at(-1).hasMore) pages.push(await this.pullPage(query));
    return pages;
  }

  async pullRecord({ id }) {
    await this.pullAllPages();
    return this.records.get(id)?.record;
  }

  async pullRecords(type) {
    await this.pullAllPages();
    return [...this.records.values()]
      .filter((entry) => entry.type === type)
      .map(({ record }) => record);
  }
}
