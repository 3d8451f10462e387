import { ProjectMenu } from '@Components/ProjectMenu/ProjectMenu';
import { useOpenRainDay } from '@Components/RainDay/RainDayProvider';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChart } from '../../ChartContext';
import { ViewOptions } from './ViewOptions';

interface GanttMenuProps {
  view: GanttView;
  updateView: UpdateGanttView;
  onClose: () => void;
}

/** The project menu, with the view options and the rain day. */
export function GanttMenu({ view, updateView, onClose }: GanttMenuProps): ReactElement {
  const { t } = useTranslation();
  const { model, hasMouse } = useChart();
  const openRainDay = useOpenRainDay();
  const date = model.schedule.workingCalendar.addWorkingDays(model.today, 0);
  const rainDayAction = {
    label: t('status.rainDay.title'),
    icon: CloudRain,
    onPress: () => openRainDay({ date, weather: 'rain' }),
  };
  return (
    <ProjectMenu
      project={model.data.project}
      screenActions={model.access.canEdit ? [rainDayAction] : []}
      onClose={onClose}
    >
      <ViewOptions
        model={model}
        showsSelectionHint={model.access.canEdit && !hasMouse}
        view={view}
        updateView={updateView}
      />
    </ProjectMenu>
  );
}
