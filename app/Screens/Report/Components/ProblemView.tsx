import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useNavigation } from '@react-navigation/native';
import { MAX_PAGE_COUNT } from '@Reports/print/pageLimit';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportProblem } from '../hooks/useReportLayout';

/** Takes the preview's place when there are no pages to show. */
export function ProblemView({ problem }: { problem: ReportProblem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useRouteProject().id;
  return (
    <EmptyState
      icon={problem === 'tooLarge' ? TriangleAlert : Printer}
      title={t(`report.problems.${problem}.title`, { maxPageCount: MAX_PAGE_COUNT })}
      message={t(`report.problems.${problem}.message`)}
    >
      {problem === 'noTasks' && (
        <Button
          label={t('report.openSchedule')}
          onPress={() => navigation.navigate('Gantt', { projectId }, { pop: true })}
        />
      )}
    </EmptyState>
  );
}
