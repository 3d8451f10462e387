import { ListRow } from '@Components/ListRow';
import { SlipText } from '@Components/SlipText';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import {
  countSlipDays,
  getBaseline,
  getWorkingCalendar,
  type ScheduleRow,
} from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** A task's baseline dates and its slip. Renders nothing when the baseline lacks the task. */
export function BaselineRow({
  data,
  row,
}: {
  data: ProjectData;
  row: ScheduleRow;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const task = getBaseline(data)?.tasksByTaskId.get(row.taskId);
  if (!task) return null;
  return (
    <ListRow
      icon={Flag}
      title={t('status.baseline.title')}
      subtitle={formatRange(task.start, task.end)}
      trailing={
        <SlipText slipDays={countSlipDays(getWorkingCalendar(data.calendar), task.end, row.end)} />
      }
    />
  );
}
