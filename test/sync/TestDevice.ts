import type { HttpClient } from '@Api/httpClient';
import { applyChanges } from '@Database/applyChanges';
import { selectRejectedChanges } from '@Database/rejectedChanges';
import { selectStoredRecords } from '@Database/storedRecords';
import { dragTask } from '@Scheduling/index';
import type { SessionServices } from '@Stores/account';
import { editSchedule } from '@Stores/edits';
import { loadProjectData } from '@Stores/projectData';
import { createSession, type Session } from '@Stores/session';
import { selectStoredStatus, sumChangeCounts } from '@Sync/syncStatus';
import type { Change, RecordFields } from '@Types/changes';
import type { RecordType } from '@Types/records';
import { compareText } from '@Utils/collections';

import { createTestAccountServices } from '../createTestAccountServices';
import { createTestStorage } from '../createTestStorage';
import { readRecords } from '../workspace';

const runningDevices: TestDevice[] = [];

export async function stopDevices() {
  await Promise.all(runningDevices.splice(0).map((device) => device.session.stop()));
}

/** The app without its screens: session, sync and real SQLite. It starts in the background. */
export class TestDevice {
  readonly services: SessionServices;
  session: Session;
  getTime = () => Date.now();

  constructor(httpClient: HttpClient) {
    this.services = {
      ...createTestStorage(),
      ...createTestAccountServices(),
      httpClient,
      reportError: jest.fn(),
    };
    runningDevices.push(this);
  }

  get workspace() {
    return this.session.store.getState().workspace;
  }

  get account() {
    return this.session.store.getState().account;
  }

  get user() {
    return this.workspace.store.getState().user;
  }

  get failure() {
    return this.account.sync.store.getState().failure;
  }

  /** Starts the app, or restarts it. */
  async launchApp() {
    await this.session?.stop();
    this.session = createSession(this.services, () => this.getTime());
    await this.session.start();
    return this;
  }

  syncNow() {
    return this.account.sync.syncNow();
  }

  collectEvents() {
    const events = [];
    this.account.sync.subscribeToEvents((event) => events.push(event));
    return events;
  }

  /** Skips the app's role and plan checks, so that a test can reach the server's. */
  commitChanges(...changes: Change[]) {
    return this.workspace.database.write((transaction) => applyChanges(transaction, changes));
  }

  moveTask = (task, dayCount) =>
    editSchedule(this.workspace, task.fields.projectId, (data) =>
      dragTask(data, task.id, 'move', dayCount),
    );

  editRecord<Type extends RecordType>(
    { type, id }: { type: Type; id: string },
    fields: RecordFields<Type>,
  ) {
    return this.commitChanges({ type, id, fields } as Change);
  }

  /** Includes a deleted record. */
  async readRecord<Type extends RecordType>({ type, id }: { type: Type; id: string }) {
    const records = await this.workspace.database.read((sql) =>
      selectStoredRecords(sql, type, [id]),
    );
    return records.get(id)?.record;
  }

  async readRecords<Type extends RecordType>(type: Type) {
    const records = await readRecords(this.workspace, type);
    return records.sort((left, right) => compareText(left.id, right.id));
  }

  readProjectData(projectId: string) {
    return this.workspace.database.read((sql) => loadProjectData(this.workspace, sql, projectId));
  }

  readRejectedChanges() {
    return this.workspace.database.read(selectRejectedChanges);
  }

  async countPendingChanges() {
    return sumChangeCounts(await this.workspace.database.read(selectStoredStatus)).pendingCount;
  }
}
