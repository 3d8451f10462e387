import { Banner } from '@Components/Banner';
import { Section } from '@Components/Section';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useToday } from '@Hooks/useToday';
import { getSchedule, isOverdueOn } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskGroup } from './TaskGroup';

export function OverdueSection({ data }: { data: ProjectData }): ReactElement {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const today = useToday();
  const rows = getSchedule(data).rows.filter((row) => isOverdueOn(row, today));
  if (rows.length === 0)
    return <Banner icon={CircleCheck} tone="success" message={t('status.overdue.none')} />;

  return (
    <Section title={t('status.overdue.title', { count: rows.length })}>
      <TaskGroup
        data={data}
        rows={rows}
        describeRow={({ end, progress }) => ({
          subtitle: t('status.overdue.detail', { date: formatDay(end), percent: progress }),
        })}
      />
    </Section>
  );
}
