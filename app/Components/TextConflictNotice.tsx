import { useConfirm } from '@Contexts/ConfirmProvider';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useTheme } from '@Hooks/useTheme';
import { useTextConflicts } from '@Stores/hooks/useSync';
import { dismissTextConflict } from '@Stores/syncActions';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface TextConflictNoticeProps {
  /** The id of a task, daily report or memo. */
  recordId: string;
  /** Puts `text` into the form. The offer stays until dismissed, since the form may be discarded. */
  onUseText: (text: string) => void;
}

/** Offers the texts that a concurrent edit overwrote. Renders nothing when there are none. */
export function TextConflictNotice({ recordId, onUseText }: TextConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runEdit = useRunEdit();
  const requestConfirmation = useConfirm();
  const conflicts = useTextConflicts(recordId);
  if (conflicts.status !== 'ready') return null;

  async function dismissConflict(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.conflict.dismissTitle'),
      message: t('sync.conflict.dismissMessage'),
      confirmLabel: t('sync.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await runEdit((workspace) => dismissTextConflict(workspace, id));
  }

  return conflicts.data.map(({ id, text }) => (
    <Card key={id} tintColor={colors.warning} style={styles.card}>
      <View style={styles.header}>
        <History size={16} color={colors.warning} />
        <AppText variant="caption" weight="semibold" tone="warning" style={styles.title}>
          {t('sync.conflict.title')}
        </AppText>
      </View>
      <AppText selectable>{text}</AppText>
      <View style={styles.buttons}>
        <Button variant="text" label={t('sync.dismiss')} onPress={() => dismissConflict(id)} />
        <Button variant="text" label={t('sync.conflict.use')} onPress={() => onUseText(text)} />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginRight: -8 },
});
