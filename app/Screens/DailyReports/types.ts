import type { ProjectAccess } from '@Stores/access';
import type { ReportSource } from '@Stores/dailyReports/source';
import type { IsoDate } from '@Types/dates';

export interface ReportProps {
  source: ReportSource;
  access: ProjectAccess;
  today: IsoDate;
}
