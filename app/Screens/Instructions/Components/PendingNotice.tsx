import { AppText } from '@Components/AppText';
import { useTheme } from '@Hooks/useTheme';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Says that other members cannot see an instruction's latest state yet. */
export function PendingNotice(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <CloudUpload size={16} color={colors.text} />
      <AppText variant="caption" weight="semibold" style={styles.label}>
        {t('instructions.notSent')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
