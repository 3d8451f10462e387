import { AppText } from '@Components/AppText';
import { Section } from '@Components/Section';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { type Forecast, getSchedule, listDrivingChain } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskGroup } from './TaskGroup';

interface ChainSectionProps {
  data: ProjectData;
  forecast: Forecast;
}

/** Renders nothing for a finished project. */
export function ChainSection({ data, forecast }: ChainSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const chain = useMemo(() => listDrivingChain(forecast), [forecast]);
  const { rows } = getSchedule(data);
  if (chain.length === 0) return null;

  return (
    <Section title={t('status.chain.title')}>
      <AppText variant="caption" tone="secondaryText">
        {t('status.chain.explanation')}
      </AppText>
      <TaskGroup
        data={data}
        rows={chain}
        describeRow={({ end, endIndex, progress, rowIndex }) => ({
          subtitle: t('status.chain.detail', { date: formatDate(end), percent: progress }),
          slipDays: endIndex - rows[rowIndex].endIndex,
        })}
      />
    </Section>
  );
}
