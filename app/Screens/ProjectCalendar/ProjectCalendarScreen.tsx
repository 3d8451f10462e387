import { FormScrollView } from '@Components/FormScrollView';
import { ListRow } from '@Components/ListRow';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { RowGroup } from '@Components/RowGroup';
import { Screen } from '@Components/Screen';
import { WorkWeekField } from '@Components/WorkWeekField';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useToday } from '@Hooks/useToday';
import { getHolidayRangeEnd } from '@Stores/calendar';
import { useProjectData } from '@Stores/hooks/useProjectData';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { IsoDate } from '@Types/dates';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExceptionCalendar } from './Components/ExceptionCalendar';
import { ExceptionDialog } from './Components/ExceptionDialog';
import { LastEditCard } from './Components/LastEditCard';
import { useCalendarEdits } from './hooks/useCalendarEdits';

export function ProjectCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const query = useProjectData(project.id);
  const edits = useCalendarEdits(project.id);
  const [editedDate, setEditedDate] = useState<IsoDate | null>(null);
  return (
    <Screen
      card="form"
      title={t('projectSettings.calendar.title')}
      subtitle={project.name}
      footer={
        access.canEdit &&
        edits.lastEdit && (
          <LastEditCard
            edit={edits.lastEdit}
            isUndoing={edits.isUndoing}
            onUndo={edits.undoLastEdit}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <FormScrollView>
              <ReadOnlyBanner access={access} />
              <WorkWeekField
                value={project.workWeek}
                isReadOnly={!access.canEdit}
                onChange={(_workWeek, weekday) => edits.toggleWeekday(weekday)}
              />
              <ExceptionCalendar
                data={data}
                onDatePress={access.canEdit ? setEditedDate : undefined}
              />
              {access.canEdit && (
                <RowGroup>
                  <ListRow
                    icon={CalendarPlus}
                    tone="primaryText"
                    title={t('projectSettings.calendar.addJapaneseHolidays')}
                    subtitle={t('projectSettings.calendar.holidayRange', {
                      date: formatDate(getHolidayRangeEnd(data, today), 'dayMonthYear'),
                    })}
                    trailing={null}
                    onPress={edits.addHolidays}
                  />
                </RowGroup>
              )}
            </FormScrollView>
            {editedDate && (
              <ExceptionDialog
                data={data}
                date={editedDate}
                onSave={edits.saveException}
                onRemove={edits.removeException}
                onClose={() => setEditedDate(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
