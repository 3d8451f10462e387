import { RADIUS, SPACING } from '@Constants/theme';
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { createStyles } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type SheetProps } from './SheetDialog';

const MAX_WIDTH = 560;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** The library's own background and handle are screen-reader stops with English labels. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/**
 * The frame of a `Sheet` on a phone. The library's `BottomSheetModal` would stay on screen when
 * unmounted in its first frames.
 */
export function BottomSheetFrame({ title, onClose, children }: SheetProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      topInset={insets.top + SPACING.gap}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          collapsable={false}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  background: {
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', padding: 10 },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: getTint(colors.secondaryText, 0.4),
  },
}));
