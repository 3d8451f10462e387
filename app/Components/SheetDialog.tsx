import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useDialogFrameStyles } from './dialogFrameStyles';
import { Overlay } from './Overlay';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The frame of a `Sheet` in a wide window or with a mouse. Escape, Back and a press outside close it. */
export function SheetDialog({ title, onClose, children }: SheetProps): ReactElement {
  const frameStyles = useDialogFrameStyles();
  const content = (
    <View onAccessibilityEscape={onClose} style={[frameStyles.backdrop, styles.backdrop]}>
      {/* Unlike a Pressable, this takes no keyboard focus. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View testID="sheet-dialog" style={[frameStyles.card, styles.card]}>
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

const styles = StyleSheet.create({
  backdrop: { padding: 40 },
  card: { maxWidth: 460, paddingTop: 8 },
});
