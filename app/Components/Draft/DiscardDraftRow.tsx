import { ListRow } from '@Components/ListRow';
import { useConfirmDiscard } from '@Hooks/useConfirmDiscard';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks before it calls `onDiscard`. */
export function DiscardDraftRow({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function handlePress(): Promise<void> {
    if (await confirmDiscard()) onDiscard();
  }

  return (
    <ListRow
      icon={RotateCcw}
      tone="secondaryText"
      title={t('common.draft.discard')}
      trailing={null}
      onPress={handlePress}
    />
  );
}
