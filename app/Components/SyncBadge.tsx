import { useTheme } from '@Hooks/useTheme';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SyncBadgeProps {
  projectId: string;
  /** Omits the words, for the Gantt's toolbar. */
  isCompact?: boolean;
}

/** Says where a project's edits are stored. */
export function SyncBadge({ isCompact }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('sync.badge.local');
  return (
    <View accessible aria-label={label} style={styles.badge}>
      <HardDrive size={15} color={colors.secondaryText} />
      {!isCompact && (
        <AppText variant="caption" tone="secondaryText" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
