import type { AccountServices } from './AccountServices';
import type { BillingServices } from './BillingServices';
import type { DeviceServices } from './DeviceServices';
import type { ExportServices } from './ExportServices';
import type { InputServices } from './InputServices';

/** Everything that differs between the phone, the PC and tests. An entry point hands it to `App`. */
export type Services = AccountServices &
  BillingServices &
  DeviceServices &
  ExportServices &
  InputServices;
