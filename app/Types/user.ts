import type { IsoDateTime } from './dates';
import type { Language } from './language';
import type { Plan } from './records';

export interface User {
  id: string;
  email: string;
  displayName: string;
  locale: Language;
  plan: Plan;
  planExpiresAt: IsoDateTime | null;
}
