import { useFormatDay } from '@Hooks/useFormatDay';
import { useNavigation } from '@react-navigation/native';
import { useEditableProjects } from '@Stores/hooks/useEditableProjects';
import { useUnfinishedReports } from '@Stores/hooks/useUnfinishedReports';
import type { IsoDate } from '@Types/dates';
import { indexById } from '@Utils/collections';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceBanner } from './ChoiceBanner';

/** Leads to overwritten notes and to earlier days' drafts. Today's draft shows on its site's card. */
export function UnfinishedReportsBanner({ today }: { today: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useFormatDay();
  const projectsById = indexById(useEditableProjects('dailyReports'));
  const choices = useUnfinishedReports().flatMap(({ projectId, date, cause }) => {
    const project = projectsById.get(projectId);
    if (!project || (cause === 'draft' && date >= today)) return [];
    return {
      project,
      description: `${formatDay(date)} · ${t(`dailyReports.unfinished.${cause}`)}`,
      onSelect: () => navigation.navigate('DailyReportEditor', { projectId, date }),
    };
  });
  return (
    <ChoiceBanner
      icon={PencilLine}
      message={t('today.unfinishedCount', { count: choices.length })}
      sheetTitle={t('common.features.dailyReports')}
      choices={choices}
    />
  );
}
