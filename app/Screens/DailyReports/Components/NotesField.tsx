import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { FormTextField } from '@Components/FormTextField';
import { TextConflictNotice } from '@Components/TextConflictNotice';
import { useTheme } from '@Hooks/useTheme';
import type { ReportFormValues } from '@Types/dailyReports';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFieldRules } from '../hooks/useFieldRules';

interface NotesFieldProps {
  reportId: string;
  form: UseFormReturn<ReportFormValues>;
  /** Saved notes that the typed ones would overwrite. */
  unseenNotes: string | null;
  onNotesSeen: () => void;
}

export function NotesField(props: NotesFieldProps): ReactElement {
  const { reportId, form, unseenNotes, onNotesSeen } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, isRequired } = useFieldRules('notes');

  function setNotes(text: string): void {
    form.setValue('notes', text, { shouldValidate: true });
  }

  function keepBothTexts(): void {
    setNotes(`${unseenNotes}\n${form.getValues('notes')}`);
    onNotesSeen();
  }

  return (
    <>
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label={label}
        placeholder={t('dailyReports.notesPlaceholder')}
        rules={{ isRequired }}
      />
      {unseenNotes !== null && (
        <Card tintColor={colors.warning} style={styles.card}>
          <AppText role="alert" variant="caption" weight="semibold" tone="warning">
            {t('dailyReports.newNotes.title')}
          </AppText>
          <AppText selectable>{unseenNotes}</AppText>
          <View style={styles.buttons}>
            <Button
              variant="text"
              label={t('dailyReports.newNotes.keepMine')}
              onPress={onNotesSeen}
            />
            <Button isCompact label={t('dailyReports.newNotes.keepBoth')} onPress={keepBothTexts} />
          </View>
        </Card>
      )}
      <TextConflictNotice
        recordId={reportId}
        control={form.control}
        name="notes"
        onUseText={setNotes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
