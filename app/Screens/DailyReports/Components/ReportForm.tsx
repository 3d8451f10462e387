import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { DiscardDraftRow } from '@Components/Draft/DiscardDraftRow';
import { DraftBanner } from '@Components/Draft/DraftBanner';
import type { FlashListRef } from '@shopify/flash-list';
import { findUnseenNotes, isDraftEmpty } from '@Stores/dailyReports/drafts';
import { useUnmergedConflicts } from '@Stores/hooks/useUnfinishedReports';
import type { ReportFormValues } from '@Types/dailyReports';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useReportActions } from '../hooks/useReportActions';
import { useReportDraft } from '../hooks/useReportDraft';
import type { TaskListItem } from '../taskListItems';
import type { ReportProps } from '../types';
import { ClosedDayBanner } from './ClosedDayBanner';
import { ConditionFields } from './ConditionFields';
import { DeleteReportRow } from './DeleteReportRow';
import { NotesField } from './NotesField';
import { RainDayOffer } from './RainDayOffer';
import { ReportAuthor } from './ReportAuthor';
import { ReportFrame } from './ReportFrame';
import { ReportTaskList } from './ReportTaskList';

export function ReportForm({
  onFinish,
  ...props
}: ReportProps & { onFinish: () => void }): ReactElement {
  const { source, today } = props;
  const { t } = useTranslation();
  const { form, draft, setProgress, addTask, markNotesSeen, discardDraft, stopStoring } =
    useReportDraft(source);
  const { saveReport, confirmDelete } = useReportActions(source, () => {
    stopStoring();
    onFinish();
  });
  const unseenNotes = findUnseenNotes(draft, source.report);
  const hasOverwrittenNotes =
    useUnmergedConflicts(source.reportId, draft.fields.notes ?? source.report?.notes ?? '').length >
    0;
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  const [isDraftRestored, setIsDraftRestored] = useState(source.draft !== null);

  function scrollToNotes(): void {
    listRef.current?.scrollToEnd({ animated: true });
  }

  function scrollToError({ weather, tempC, headcount }: FieldErrors<ReportFormValues>): void {
    if (weather || tempC || headcount) listRef.current?.scrollToTop({ animated: true });
    else scrollToNotes();
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (unseenNotes !== null) scrollToNotes();
    else await form.handleSubmit(() => saveReport(draft), scrollToError)();
  }

  function handleDiscard(): void {
    discardDraft();
    setIsDraftRestored(false);
  }

  const header = (
    <View style={styles.group}>
      {isDraftRestored && <DraftBanner />}
      {hasOverwrittenNotes && (
        <Banner
          icon={History}
          tone="warning"
          message={t('dailyReports.unfinished.overwrittenNotes')}
          onPress={scrollToNotes}
        />
      )}
      {source.report && <ReportAuthor report={source.report} />}
      <ConditionFields form={form} previousReport={source.previousReport} />
      <RainDayOffer source={source} control={form.control} placement="header" />
      <ClosedDayBanner source={source} />
    </View>
  );
  const footer = (
    <View style={[styles.group, styles.footer]}>
      <NotesField
        reportId={source.reportId}
        form={form}
        unseenNotes={unseenNotes}
        onNotesSeen={markNotesSeen}
      />
      {source.data.project.requiredReportFields.length > 0 && (
        <AppText variant="caption" tone="secondaryText">
          {t('dailyReports.requiredLegend')}
        </AppText>
      )}
      <RainDayOffer source={source} control={form.control} placement="footer" />
      {!isDraftEmpty(draft) && <DiscardDraftRow onDiscard={handleDiscard} />}
      {source.report && <DeleteReportRow onPress={confirmDelete} />}
    </View>
  );

  return (
    <ReportFrame
      source={source}
      today={today}
      footer={
        <Button
          label={t('dailyReports.save')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ReportTaskList
        {...props}
        draft={draft}
        header={header}
        footer={footer}
        editing={{ listRef, onChangeProgress: setProgress, onAddTask: addTask }}
      />
    </ReportFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  // Leaves room for the message of the notes field, which appears after the scroll has started.
  footer: { paddingBottom: 16 },
});
