import { Button } from '@Components/Button';
import { OptionSheet } from '@Components/OptionSheet';
import { useNavigation } from '@react-navigation/native';
import { sortByOrder } from '@Utils/collections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChart } from '../../ChartContext';

interface GroupFilterSheetProps {
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export function GroupFilterSheet({ onSelect, onClose }: GroupFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, access, filterGroup } = useChart().model;
  const allOption = {
    value: null,
    label: t('gantt.filter.all'),
    description: data.groups.length === 0 ? t('gantt.filter.noGroups') : undefined,
  };
  const groupOptions = sortByOrder(data.groups).map(({ id, name, color }) => ({
    value: id,
    label: name,
    color,
  }));

  function openGroups(): void {
    onClose();
    navigation.navigate('Categories', { projectId: data.project.id, type: 'group' });
  }

  return (
    <OptionSheet
      title={t('gantt.filter.title')}
      options={[allOption, ...groupOptions]}
      selectedValue={filterGroup?.id ?? null}
      onSelect={onSelect}
      onClose={onClose}
    >
      {access.canEdit && (
        <Button variant="text" label={t('gantt.filter.editGroups')} onPress={openGroups} />
      )}
    </OptionSheet>
  );
}
