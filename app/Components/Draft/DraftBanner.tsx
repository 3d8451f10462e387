import { Banner } from '@Components/Banner';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function DraftBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner icon={PencilLine} tone="warning" message={t('common.draft.restored')} />;
}
