import { IconButton } from '@Components/IconButton';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Gantt } from '../../hooks/useGantt';
import { TOOLBAR_HEIGHT } from '../../model/metrics';
import { GanttMenu } from './GanttMenu';
import { HistoryButtons } from './HistoryButtons';
import { ProjectTitle } from './ProjectTitle';
import { RowTools } from './RowTools';
import { ViewTools } from './ViewTools';

interface GanttToolbarProps {
  gantt: Gantt;
  view: GanttView;
  updateView: UpdateGanttView;
  onShowShortcuts: () => void;
}

/** Below this width the tools take a second line. */
const ONE_LINE_MIN_WIDTH = 560;
/** Below this width the zoom options fold into one button, and row tools replace the title. */
const COMPACT_MAX_WIDTH = 720;
/** From this width the view's tools stay beside those of a selected row. */
const ALL_TOOLS_MIN_WIDTH = 1040;
/** The width that the tools of a selected row take from those of the view. */
const ROW_TOOLS_WIDTH = 520;

/** The tools in the middle are for the view or, while a row is selected, for that row. */
export function GanttToolbar(props: GanttToolbarProps): ReactElement {
  const { gantt, view, updateView, onShowShortcuts } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { chart, naming, viewportCommands, selectedRow, selectTask } = gantt;
  const { model, bounds, columns, table, hasMouse } = chart;
  const width = bounds.paneWidth + bounds.timelineWidth - insets.left - insets.right;
  const isViewer = model.access.role === 'viewer';
  const hasRowTools = selectedRow !== null && !isViewer;
  const hasAllTools = width >= ALL_TOOLS_MIN_WIDTH;
  const isOneLine = width >= ONE_LINE_MIN_WIDTH;
  const isCompact = width < COMPACT_MAX_WIDTH + (hasRowTools ? ROW_TOOLS_WIDTH : 0);
  const hasTitle = !(hasRowTools && isOneLine && width < COMPACT_MAX_WIDTH);

  const tools = (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={isOneLine ? styles.inlineTools : styles.secondLine}
    >
      {hasRowTools && <RowTools onDeselect={() => selectTask(null)} />}
      {hasRowTools && hasAllTools && <View style={styles.toolGap} />}
      {(!hasRowTools || hasAllTools) && (
        <ViewTools
          view={view}
          updateView={updateView}
          viewportCommands={viewportCommands}
          dayWidth={gantt.dayWidth}
          isCompact={isCompact}
        />
      )}
    </ScrollView>
  );

  function openMenu(): void {
    naming.finishNaming();
    setIsMenuOpen(true);
  }

  return (
    <View
      // A touch, unlike a click, does not blur an open cell.
      onTouchStart={table.queue.commitEntry}
      style={[styles.toolbar, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={styles.line}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {hasTitle ? <ProjectTitle /> : <View style={styles.spacer} />}
        {isOneLine && tools}
        {!isViewer && <HistoryButtons />}
        {hasMouse && columns.length > 0 && (
          <IconButton
            icon={Keyboard}
            label={t('taskTable.shortcuts.title')}
            onPress={onShowShortcuts}
          />
        )}
        <IconButton icon={Ellipsis} label={t('gantt.toolbar.more')} onPress={openMenu} />
        {model.access.canEdit && (
          <IconButton
            icon={Plus}
            label={t('gantt.toolbar.addRow')}
            color={colors.onPrimary}
            onPress={gantt.startDraft}
            style={styles.add}
          />
        )}
      </View>
      {!isOneLine && tools}
      {isMenuOpen && (
        <GanttMenu view={view} updateView={updateView} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { borderBottomWidth: 1, borderColor: colors.line },
  line: {
    minHeight: TOOLBAR_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
  },
  inlineTools: { flexGrow: 0 },
  spacer: { flex: 1 },
  toolGap: { width: 12 },
  secondLine: { flexGrow: 0, marginHorizontal: 10, marginBottom: 6 },
  add: { backgroundColor: colors.primary },
}));
