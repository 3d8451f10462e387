import { IconButton } from '@Components/IconButton';
import { RADIUS } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { canRunOutlineCommand } from '@Scheduling/index';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { listRootRows, listSelectedRows, listTaskIds } from '../../model/selection';

const OUTLINE_TOOLS = [
  { command: 'outdent', icon: ListIndentDecrease },
  { command: 'indent', icon: ListIndentIncrease },
  { command: 'moveUp', icon: ArrowUp },
  { command: 'moveDown', icon: ArrowDown },
] as const;

/** The tools for the selected rows. A row past a plan limit can only be deleted. */
export function RowTools({ onDeselect }: { onDeselect: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { model, commands, selectionStore } = useChart();
  const selection = useStore(selectionStore, (state) => state.selection);
  const rows = listSelectedRows(model, selection);
  if (rows.length === 0) return null;

  const rootIds = listTaskIds(listRootRows(rows));
  const label =
    rows.length > 1
      ? t('gantt.toolbar.selectedRows', { rowCount: rows.length })
      : model.getName(rows[0].taskId);
  return (
    <View role="toolbar" aria-label={label} style={styles.tools}>
      <IconButton icon={X} label={t('gantt.toolbar.deselect')} onPress={onDeselect} />
      {rows.every(model.canEditRow) && (
        <>
          {OUTLINE_TOOLS.map(({ command, icon }) => (
            <IconButton
              key={command}
              icon={icon}
              label={t(`gantt.toolbar.${command}`)}
              color={colors.primaryText}
              disabled={!canRunOutlineCommand(model.data, rootIds, command)}
              onPress={() => commands.relocateTasks(rows, command)}
            />
          ))}
          {rows.length > 1 ? (
            <IconButton
              icon={Link}
              label={t('gantt.toolbar.chain')}
              color={colors.primaryText}
              onPress={() => commands.chainTasks(rows)}
            />
          ) : (
            <>
              <IconButton
                icon={ArrowLeftToLine}
                label={t('status.closeGaps.action')}
                color={colors.primaryText}
                onPress={() => commands.closeGaps(rows[0].taskId)}
              />
              <IconButton
                icon={Copy}
                label={t('gantt.toolbar.duplicate')}
                color={colors.primaryText}
                onPress={() => commands.duplicateTask(rows[0])}
              />
            </>
          )}
        </>
      )}
      <IconButton
        icon={Trash}
        label={t('gantt.toolbar.delete', { count: rows.length })}
        color={colors.danger}
        onPress={() => commands.deleteTasks(rows)}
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
