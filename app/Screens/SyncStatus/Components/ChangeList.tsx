import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Section } from '@Components/Section';
import { SPACING } from '@Constants/theme';
import { useConfirm } from '@Contexts/ConfirmProvider';
import { useRunEdit } from '@Hooks/useRunEdit';
import { FlashList } from '@shopify/flash-list';
import { type UnsentChanges, useSyncSummary } from '@Stores/hooks/useSync';
import { dismissRejectedChanges } from '@Stores/syncActions';
import type { ChangeSummary, RejectedChange } from '@Types/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeCard } from './ChangeCard';
import { StatusCard } from './StatusCard';

type ListItem =
  | { key: string; type: 'rejectedHeading' | 'pendingHeading' }
  | { key: string; type: 'rejected'; change: RejectedChange }
  | { key: string; type: 'pending'; summary: ChangeSummary };

function buildListItems({ pending, rejected }: UnsentChanges): ListItem[] {
  const items: ListItem[] = [];
  if (rejected.length > 0) items.push({ key: 'rejectedHeading', type: 'rejectedHeading' });
  for (const change of rejected) items.push({ key: String(change.id), type: 'rejected', change });
  if (pending.length > 0) items.push({ key: 'pendingHeading', type: 'pendingHeading' });
  for (const summary of pending) items.push({ key: summary.recordId, type: 'pending', summary });
  return items;
}

export function ChangeList({ pending, rejected }: UnsentChanges): ReactElement {
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  const requestConfirmation = useConfirm();
  const unlistedCount = useSyncSummary().pendingCount - pending.length;

  async function dismissChanges(changes: readonly RejectedChange[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.rejected.dismissTitle', { count: changes.length }),
      message: t('sync.rejected.dismissMessage'),
      confirmLabel: t('sync.dismiss'),
      isDestructive: true,
    });
    const ids = changes.map(({ id }) => id);
    if (isConfirmed) await runEdit((workspace) => dismissRejectedChanges(workspace, ids));
  }

  function renderContent(item: ListItem): ReactElement {
    switch (item.type) {
      case 'rejectedHeading':
        return (
          <Section
            title={t('sync.rejected.title')}
            action={
              rejected.length > 1 && (
                <Button
                  variant="text"
                  label={t('sync.dismissAll')}
                  onPress={() => dismissChanges(rejected)}
                />
              )
            }
          />
        );
      case 'rejected':
        return (
          <ChangeCard
            summary={item.change.summary}
            rejection={{
              reason: item.change.reason,
              onDismiss: () => dismissChanges([item.change]),
            }}
          />
        );
      case 'pendingHeading':
        return <Section title={t('sync.pending.title')} />;
      case 'pending':
        return <ChangeCard summary={item.summary} />;
    }
  }

  return (
    <FlashList
      data={buildListItems({ pending, rejected })}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={StatusCard}
      ListFooterComponent={
        pending.length > 0 && unlistedCount > 0 ? (
          <AppText tone="secondaryText" style={styles.item}>
            {t('sync.pending.more', { count: unlistedCount })}
          </AppText>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.page, paddingTop: 4 },
  item: { paddingTop: SPACING.gap },
});
