import type { AccountServices } from './AccountServices';
import type { DeviceServices } from './DeviceServices';

/** Everything that differs between the phone, the PC and tests. An entry point hands it to `App`. */
export type Services = AccountServices & DeviceServices;
