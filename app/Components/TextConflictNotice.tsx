import { useConfirm } from '@Contexts/ConfirmProvider';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useTheme } from '@Hooks/useTheme';
import { useUnmergedConflicts } from '@Stores/hooks/useUnfinishedReports';
import { dismissTextConflict } from '@Stores/syncActions';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface TextConflictNoticeProps<Values extends FieldValues> {
  /** The id of a task, daily report or memo. */
  recordId: string;
  control: Control<Values>;
  /** The field that holds the record's text. */
  name: FieldPathByValue<Values, string>;
  /** Puts `text` into that field. */
  onUseText: (text: string) => void;
}

/** Offers each text that a concurrent edit overwrote, while the form's field does not contain it. */
export function TextConflictNotice<Values extends FieldValues>(
  props: TextConflictNoticeProps<Values>,
): ReactNode {
  const { recordId, control, name, onUseText } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runEdit = useRunEdit();
  const requestConfirmation = useConfirm();
  const fieldText: string = useWatch({ control, name });
  const conflicts = useUnmergedConflicts(recordId, fieldText);

  async function dismissConflict(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.conflict.dismissTitle'),
      message: t('sync.conflict.dismissMessage'),
      confirmLabel: t('sync.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await runEdit((workspace) => dismissTextConflict(workspace, id));
  }

  return conflicts.map(({ id, text }) => (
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
        <Button
          isCompact
          label={t('dailyReports.newNotes.keepBoth')}
          onPress={() => onUseText(`${text}\n${fieldText}`)}
        />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
