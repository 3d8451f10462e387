import { ListRow } from '@Components/ListRow';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function DeleteReportRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title={t('dailyReports.delete.action')}
      trailing={null}
      onPress={onPress}
    />
  );
}
