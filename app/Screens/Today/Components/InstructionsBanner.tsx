import { useNavigation } from '@react-navigation/native';
import { useUnreceivedInstructions } from '@Stores/hooks/useInstructions';
import { useProjects } from '@Stores/hooks/useWorkspaceState';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceBanner } from './ChoiceBanner';

/** Leads to the user's unreceived instructions. */
export function InstructionsBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const instructions = useUnreceivedInstructions();
  const choices = useProjects().flatMap((project) => {
    const count = instructions.filter(({ projectId }) => projectId === project.id).length;
    if (count === 0) return [];
    return {
      project,
      description: t('today.unreceivedCount', { count }),
      onSelect: () =>
        navigation.navigate('Instructions', { projectId: project.id, filter: 'toMe' }),
    };
  });
  return (
    <ChoiceBanner
      icon={Megaphone}
      message={t('today.unreceivedCount', { count: instructions.length })}
      sheetTitle={t('common.features.instructions')}
      choices={choices}
    />
  );
}
