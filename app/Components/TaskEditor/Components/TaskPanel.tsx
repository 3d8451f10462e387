import { HardwareBackHandler, SidePanel, type SidePanelProps } from '@Components/SidePanel';
import { useServices } from '@Contexts/RuntimeContext';
import { createStyles } from '@Hooks/useTheme';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTaskEditorDocked } from '../hooks/useIsTaskEditorDocked';

const DOCKED_WIDTH = 400;

/** The Task Editor's frame: beside the chart where there is room, and otherwise over it. */
export function TaskPanel(props: Omit<SidePanelProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  const Panel = useIsTaskEditorDocked() ? DockedPanel : SidePanel;
  return <Panel {...props} label={t('taskEditor.label')} />;
}

function DockedPanel({ label, onRequestClose, children }: SidePanelProps): ReactElement {
  const { deskInput } = useServices();
  const { top, right } = useSafeAreaInsets();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const panelRef = useRef<View>(null);

  useEffect(() => {
    if (deskInput) panelRef.current?.focus();
  }, [deskInput]);

  return (
    <View
      ref={panelRef}
      role="dialog"
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onRequestClose}
      style={[styles.panel, { width: DOCKED_WIDTH + right, paddingTop: top, paddingRight: right }]}
    >
      {isFocused && <HardwareBackHandler onBack={onRequestClose} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { borderLeftWidth: 1, borderColor: colors.line, outlineStyle: 'solid', outlineWidth: 0 },
  content: { flex: 1 },
}));
