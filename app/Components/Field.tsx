import { RADIUS, SIZE } from '@Constants/theme';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { createStyles } from '@Hooks/useTheme';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A label above a control, and its validation message below. */
export function Field({
  label,
  error,
  containerStyle,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="caption" tone="secondaryText">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" tone="danger">
      {message}
    </AppText>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The filled box of a field. It has an outline only while focused or invalid. */
export function FieldBox({ isFocused, hasError, style, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
}));
