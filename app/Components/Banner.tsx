import { SIZE, type Tone } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({
  message,
  icon: Icon,
  tone = 'secondaryText',
  onPress,
}: BannerProps): ReactElement {
  const color = useTheme().colors[tone];
  const card = (
    <Card tintColor={color} style={styles.banner}>
      <Icon size={SIZE.icon} color={color} />
      <AppText tone={tone} style={styles.message}>
        {message}
      </AppText>
      {onPress && <ChevronRight size={SIZE.icon} color={color} />}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  message: { flex: 1 },
});
