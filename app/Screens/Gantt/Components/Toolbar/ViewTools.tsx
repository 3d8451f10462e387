import { IconButton } from '@Components/IconButton';
import type { Tone } from '@Constants/theme';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useTheme } from '@Hooks/useTheme';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Funnel from 'lucide-react-native/icons/funnel';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChart } from '../../ChartContext';
import type { ViewportCommands } from '../../hooks/useViewportCommands';
import { GroupFilterSheet } from './GroupFilterSheet';
import { ZoomControl } from './ZoomControl';

interface ViewToolsProps {
  view: GanttView;
  updateView: UpdateGanttView;
  viewportCommands: ViewportCommands;
  dayWidth: number;
  isCompact: boolean;
}

export function ViewTools(props: ViewToolsProps): ReactElement {
  const { view, updateView, viewportCommands, dayWidth, isCompact } = props;
  const { t } = useTranslation();
  const { requireFeature } = usePlanGate();
  const { access, filterGroup, showsCriticalPath } = useChart().model;
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  function toggleCriticalPath(): void {
    if (requireFeature('criticalPath')) updateView({ showsCriticalPath: !showsCriticalPath });
  }

  return (
    <>
      <ZoomControl dayWidth={dayWidth} viewportCommands={viewportCommands} isCompact={isCompact} />
      <IconButton
        icon={CalendarCheck}
        label={t('gantt.toolbar.today')}
        onPress={viewportCommands.scrollToToday}
      />
      <ToggleButton
        role="button"
        icon={Funnel}
        label={t('gantt.filter.title')}
        isOn={filterGroup !== null}
        onPress={() => setIsFilterOpen(true)}
      />
      <ToggleButton
        icon={Route}
        label={t('gantt.criticalPath')}
        tone="danger"
        isOn={showsCriticalPath}
        onPress={toggleCriticalPath}
      />
      {access.canEdit && (
        <ToggleButton
          icon={view.isLocked ? Lock : LockOpen}
          label={t('gantt.lock')}
          isOn={view.isLocked}
          onPress={() => updateView({ isLocked: !view.isLocked })}
        />
      )}
      {isFilterOpen && (
        <GroupFilterSheet
          onSelect={(groupId) => updateView({ groupId })}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

interface ToggleButtonProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onPress: () => void;
  role?: 'switch' | 'button';
  tone?: Tone;
}

function ToggleButton(props: ToggleButtonProps): ReactElement {
  const { isOn, role = 'switch', tone = 'primaryText', ...buttonProps } = props;
  const { colors, getTint } = useTheme();
  return (
    <IconButton
      {...buttonProps}
      {...(role === 'switch' ? { 'aria-checked': isOn } : { 'aria-selected': isOn })}
      role={role}
      color={isOn ? colors[tone] : colors.text}
      style={isOn && { backgroundColor: getTint(colors[tone], 0.14) }}
    />
  );
}
