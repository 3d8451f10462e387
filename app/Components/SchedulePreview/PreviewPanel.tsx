import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { PanelHeader } from '@Components/PanelHeader';
import { SidePanel } from '@Components/SidePanel';
import { SPACING } from '@Constants/theme';
import { useRunEdit } from '@Hooks/useRunEdit';
import { createStyles } from '@Hooks/useTheme';
import { useUndoToast } from '@Hooks/useUndoToast';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { Workspace } from '@Stores/workspace';
import type { Change } from '@Types/changes';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FinishChange } from './FinishChange';
import { PreviewList, type PreviewListProps } from './PreviewList';

interface PreviewPanelProps extends PreviewListProps {
  title: string;
  confirmLabel: string;
  /** Shown with Undo after the edit. */
  successMessage: string;
  commitEdit: (workspace: Workspace) => Promise<readonly Change[]>;
  /** Called when the user leaves without the edit. Default: `onClose`. */
  onCancel?: () => void;
  onClose: () => void;
}

/** Shows what an edit moves, over the screen that it was started from, and then commits it. */
export function PreviewPanel(props: PreviewPanelProps): ReactElement {
  const {
    title,
    confirmLabel,
    successMessage,
    commitEdit,
    onClose,
    onCancel = onClose,
    ...listProps
  } = props;
  const { data, preview } = listProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const runEdit = useRunEdit();
  const showUndoToast = useUndoToast(data.project.id);
  const [isSaving, setIsSaving] = useState(false);

  async function confirmEdit(): Promise<void> {
    setIsSaving(true);
    await runEdit(async (workspace) => {
      const changes = await commitEdit(workspace);
      onClose();
      if (changes.length > 0) showUndoToast(successMessage);
    });
    setIsSaving(false);
  }

  const confirmButton = (
    <Button
      label={confirmLabel}
      isCompact={isShort}
      isDisabled={preview.changes.length === 0}
      isBusy={isSaving}
      onPress={confirmEdit}
    />
  );

  return (
    <SidePanel label={title} onRequestClose={onCancel}>
      <PanelHeader>
        <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} />
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {isShort && confirmButton}
      </PanelHeader>
      {preview.finish && !(isShort && isKeyboardVisible) && <FinishChange {...preview.finish} />}
      <PreviewList {...listProps} />
      {!isShort && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { marginBottom: bottom }]}
        >
          {confirmButton}
        </KeyboardStickyView>
      )}
    </SidePanel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
    backgroundColor: colors.background,
  },
}));
