import { Button } from '@Components/Button';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { SlipText } from '@Components/SlipText';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { useNavigation } from '@react-navigation/native';
import type { ScheduleRow } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface TaskGroupProps {
  data: ProjectData;
  rows: readonly ScheduleRow[];
  describeRow: (row: ScheduleRow) => { subtitle: string; slipDays?: number };
}

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 25;

/** A card of tasks, a page at a time. Each opens in the Gantt. */
export function TaskGroup({ data, rows, describeRow }: TaskGroupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTaskLabel = useTaskLabel(data);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <RowGroup>
      {rows.slice(0, rowCount).map((row) => {
        const { taskId } = row;
        const { subtitle, slipDays } = describeRow(row);
        return (
          <ListRow
            key={taskId}
            title={getTaskLabel(taskId)}
            subtitle={subtitle}
            trailing={slipDays ? <SlipText slipDays={slipDays} /> : undefined}
            onPress={() =>
              navigation.navigate('Gantt', { projectId: data.project.id, taskId }, { pop: true })
            }
          />
        );
      })}
      {rows.length > rowCount && (
        <Button
          variant="text"
          label={t('status.showMore', { remaining: rows.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
