import { Sheet } from '@Components/Sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function CreateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Sheet title={t('common.add')} onClose={onClose} />;
}
