import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import AppWindow from 'lucide-react-native/icons/app-window';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { takeOverLock, type TakeOverResult } from './databaseLock';

export function OtherWindowScreen({ onTakenOver }: { onTakenOver: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Exclude<TakeOverResult, 'acquired'> | null>(null);

  async function requestTakeOver(isForced: boolean): Promise<void> {
    setIsBusy(true);
    const result = await takeOverLock(isForced);
    setIsBusy(false);
    if (result === 'acquired') onTakenOver();
    else setFailure(result);
  }

  return (
    <EmptyState
      icon={AppWindow}
      title={t('desktop.otherWindow.title')}
      message={t(`desktop.otherWindow.${failure ?? 'message'}`)}
    >
      <Button
        label={t('desktop.otherWindow.takeOver')}
        isBusy={isBusy}
        onPress={() => requestTakeOver(false)}
      />
      {failure === 'unsavedInput' && (
        <Button
          variant="text"
          label={t('desktop.otherWindow.discard')}
          isDisabled={isBusy}
          onPress={() => requestTakeOver(true)}
        />
      )}
    </EmptyState>
  );
}
