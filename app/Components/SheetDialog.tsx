import { RADIUS } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Overlay } from './Overlay';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The frame of a `Sheet` in a wide window. Escape, Android's Back and a press outside close it. */
export function SheetDialog({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.backdrop}>
      {/* Unlike a Pressable, this takes no keyboard focus. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View testID="sheet-dialog" style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </View>
  );
  // iOS presents one modal at a time, and a choice in a sheet can open a `Dialog`.
  if (Platform.OS === 'ios') return <Overlay>{content}</Overlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 40,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: 8,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
