import { FormScrollView } from '@Components/FormScrollView';
import { SPACING } from '@Constants/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for a validation message. With its label, a field then fits above a landscape keyboard. */
const KEYBOARD_OFFSET = 24;

export function PanelBody({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={{
        gap: SPACING.gap,
        paddingTop: SPACING.gap,
        paddingBottom: bottom + SPACING.page,
      }}
    >
      {children}
    </FormScrollView>
  );
}
