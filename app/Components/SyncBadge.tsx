import { SIZE } from '@Constants/theme';
import { useSyncIndicator } from '@Hooks/useSyncIndicator';
import { useTheme } from '@Hooks/useTheme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SyncBadgeProps {
  projectId: string;
  /** Shows only the icon and the count, and is no button: for the Gantt's toolbar. */
  isCompact?: boolean;
}

/** Says where a project's edits are stored, and opens the Sync screen. */
export function SyncBadge({ projectId, isCompact }: SyncBadgeProps): ReactElement {
  const navigation = useNavigation();
  const { label, icon: Icon, tone, count } = useSyncIndicator(projectId);
  const icon = <Icon size={15} color={useTheme().colors[tone]} style={styles.icon} />;

  if (isCompact) {
    return (
      <View accessible role="img" aria-label={label} style={styles.badge}>
        {icon}
        {count > 0 && (
          <AppText variant="caption" tone={tone}>
            {count}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.badge, styles.button]}
    >
      {icon}
      <AppText variant="caption" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  button: { flexShrink: 1, minHeight: SIZE.touchTarget },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
