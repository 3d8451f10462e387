import { IconButton } from '@Components/IconButton';
import { RADIUS } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { canRunOutlineCommand, type ScheduleRow } from '@Scheduling/index';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';

interface RowToolsProps {
  row: ScheduleRow;
  onDeselect: () => void;
}

const OUTLINE_TOOLS = [
  { command: 'outdent', icon: ListIndentDecrease },
  { command: 'indent', icon: ListIndentIncrease },
  { command: 'moveUp', icon: ArrowUp },
  { command: 'moveDown', icon: ArrowDown },
] as const;

/** The tools for the selected row. A row past a plan limit can only be deleted. */
export function RowTools({ row, onDeselect }: RowToolsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { model, commands } = useChart();
  return (
    <View role="toolbar" aria-label={model.getName(row.taskId)} style={styles.tools}>
      <IconButton icon={X} label={t('gantt.toolbar.deselect')} onPress={onDeselect} />
      {model.canEditRow(row) && (
        <>
          {OUTLINE_TOOLS.map(({ command, icon }) => (
            <IconButton
              key={command}
              icon={icon}
              label={t(`gantt.toolbar.${command}`)}
              color={colors.primaryText}
              disabled={!canRunOutlineCommand(model.data, row.taskId, command)}
              onPress={() => commands.relocateTask(row.taskId, command)}
            />
          ))}
          <IconButton
            icon={ArrowLeftToLine}
            label={t('status.closeGaps.action')}
            color={colors.primaryText}
            onPress={() => commands.closeGaps(row.taskId)}
          />
          <IconButton
            icon={Copy}
            label={t('gantt.toolbar.duplicate')}
            color={colors.primaryText}
            onPress={() => commands.duplicateTask(row)}
          />
        </>
      )}
      <IconButton
        icon={Trash}
        label={t('gantt.toolbar.delete')}
        color={colors.danger}
        onPress={() => commands.deleteTask(row)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  tools: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: getTint(colors.primaryText),
  },
}));
