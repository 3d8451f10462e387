import { RADIUS, SPACING } from '@Constants/theme';
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { createStyles } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetDialog, type SheetProps } from './SheetDialog';

const MAX_WIDTH = 560;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/**
 * Choices in a bottom sheet, or in a dialog in a wide window, open while it is mounted. Text input
 * belongs in a `Dialog`.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const Frame = useWindowLayout().isWide ? SheetDialog : BottomSheetFrame;
  return (
    <Frame title={title} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Frame>
  );
}

function BottomSheetFrame({ title, onClose, children }: SheetProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => modalRef.current?.present(), []);
  useHardwareBack(onClose);

  function handleDismiss(): void {
    // The library also calls this at the end of the closing animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.gap}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View role="dialog" aria-modal aria-label={title} style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  background: { borderRadius: RADIUS.sheet, backgroundColor: colors.background },
  handle: { width: 36, backgroundColor: getTint(colors.secondaryText, 0.4) },
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1 },
}));
