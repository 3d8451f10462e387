import { commitBaseline } from '@Stores/replanning';
import { addDays } from '@Utils/dates';
import axios, { type InternalAxiosRequestConfig } from 'axios';

import type { TestServer } from '../../../dev/serverProcess';
import { buildDependency, buildProject, buildTask, MONDAY } from '../../records';
import {
  createEmail,
  dropRequest,
  dropResponse,
  type Interceptor,
  NetworkDevice,
  passRequest,
} from '../NetworkDevice';
import { Oracle } from './Oracle';
import type { Step } from './steps';

const DAY_MILLIS = 86_400_000;
const STEP_MILLIS = 1000;

const repeatRequest: Interceptor = async (config, sendRequest) => {
  await sendRequest(config).catch(() => undefined);
  return sendRequest(config);
};

const INTERCEPTORS = { passRequest, dropRequest, dropResponse, repeatRequest };

/** Two devices of an owner and one of an editor, on one project of the real server. */
export class Simulation {
  readonly oracle = new Oracle();
  readonly project = buildProject();
  readonly devices: NetworkDevice[] = [];

  private readonly tasks = [buildTask(this.project), buildTask(this.project)];
  private readonly sentPushes: InternalAxiosRequestConfig[] = [];
  private readonly devicesWithChangedClock = new Set<NetworkDevice>();
  /** Advances only between edits, so that their order does not depend on the machine's speed. */
  private nowMillis = Date.now() - 3_600_000;
  private editCount = 0;

  async launchDevices(server: TestServer) {
    for (const skewDays of [1, -1, 0]) this.devices.push(await this.launchGuest(server, skewDays));
    const [phone, laptop, editor] = this.devices;
    await phone.commitChanges(this.project, ...this.tasks);
    await phone.signIn();
    await laptop.signIn(phone.user.email);
    const email = createEmail();
    await phone.account.api.createInvite(this.project.id, { email, role: 'editor' });
    await editor.signIn(email);
  }

  async runStep(step: Step) {
    const device = this.devices[step.deviceIndex];
    await this.runAction(device, step);
    await device.syncNow();
    const isSynced = device.failure === null && (await device.countPendingChanges()) === 0;
    if (isSynced) this.devicesWithChangedClock.delete(device);
  }

  private async runAction(device: NetworkDevice, step: Step) {
    switch (step.action) {
      case 'editTask':
        return this.editTask(device, step);
      case 'addTask':
        this.tasks.push(buildTask(this.project));
        return device.commitChanges(this.tasks.at(-1));
      case 'addDependency':
        return device.commitChanges(
          buildDependency(this.pickTask(step.choice), this.pickTask(step.choice + 1)),
        );
      case 'saveBaseline':
        return commitBaseline(device.workspace, this.project.id, addDays(MONDAY, step.choice % 3));
      case 'changeNetwork':
        device.interceptor = INTERCEPTORS[step.network];
        return undefined;
      case 'changeClock':
        this.setClockSkew(device, step.skewDays);
        this.devicesWithChangedClock.add(device);
        return this.editTask(device, step);
      case 'editDuringPush':
        device.runDuringNextRequest(() => this.editTask(device, step));
        return this.editTask(device, step);
      case 'restartDuringPush':
        device.runDuringNextRequest(() => void device.account.sync.stop());
        await this.editTask(device, step);
        await device.syncNow();
        return device.launchApp();
      case 'redeliverOldPush': {
        const config = this.sentPushes[step.choice % this.sentPushes.length];
        return axios.request({
          ...config,
          adapter: 'http',
          signal: undefined,
          validateStatus: null,
        });
      }
    }
  }

  private async editTask(device: NetworkDevice, { field, choice }: Step) {
    const task = this.pickTask(choice);
    const current = await device.readRecord(task);
    if (!current) return;
    const fields = this.buildFields(current, field, choice);
    this.oracle.recordEdit(task.id, field, {
      value: fields[field],
      seenValue: field === 'deleted' ? undefined : current[field],
      priority: fields.progressDate ?? '',
      isClockCorrected: !this.devicesWithChangedClock.has(device),
    });
    this.nowMillis += STEP_MILLIS;
    await device.editRecord(task, fields);
  }

  /** Every value but `deleted` is unique, so that it identifies its edit. */
  private buildFields(current, field: Step['field'], choice: number) {
    const editNumber = ++this.editCount;
    const reportDate = addDays(MONDAY, choice % 3);
    return {
      name: { name: `Name ${editNumber}` },
      memo: { memo: `Memo ${editNumber}` },
      start: { start: addDays(MONDAY, editNumber) },
      deleted: { deleted: !current.deleted },
      progress: {
        progress: editNumber,
        progressDate: current.progressDate > reportDate ? current.progressDate : reportDate,
      },
    }[field];
  }

  private pickTask(choice: number) {
    return this.tasks[choice % this.tasks.length];
  }

  private setClockSkew(device: NetworkDevice, skewDays: number) {
    device.getTime = () => this.nowMillis + skewDays * DAY_MILLIS;
  }

  private launchGuest(server: TestServer, skewDays: number) {
    const device = new NetworkDevice(server);
    this.setClockSkew(device, skewDays);
    const { interceptors } = device.services.httpClient;
    interceptors.request.use((config) => {
      if (config.url === '/sync/push' || config.url === '/sync/adopt') this.sentPushes.push(config);
      return config;
    });
    interceptors.response.use(
      (response) => this.replaceServerTime(response),
      (error) => {
        this.replaceServerTime(error.response);
        throw error;
      },
    );
    return device.launchApp();
  }

  private replaceServerTime(response) {
    if (response?.data?.serverTime) response.data.serverTime = this.nowMillis;
    return response;
  }
}
