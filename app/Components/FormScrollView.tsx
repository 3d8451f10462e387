import { SPACING } from '@Constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';

/** The height of a `Screen` footer, plus room for the field's validation message. */
const FOOTER_OFFSET = 110;

/** Scrolling content with page margins, which keeps the focused field above the keyboard. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollProps
}: KeyboardAwareScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.page, padding: SPACING.page, paddingTop: 4 },
});
