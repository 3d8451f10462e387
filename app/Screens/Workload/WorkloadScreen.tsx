import { Button } from '@Components/Button';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { SwitchRow } from '@Components/SwitchRow';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useFeatureProjects } from '@Stores/hooks/useFeatureProjects';
import { useProjectDataList } from '@Stores/hooks/useProjectDataList';
import { getToday } from '@Utils/dates';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkloadContent } from './Components/WorkloadContent';

export function WorkloadScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const { isNarrow } = useWindowLayout();
  const allProjects = useFeatureProjects('workload');
  const [isAllProjects, setIsAllProjects] = useState(false);
  const [date, setDate] = useState(getToday);
  const projects = useMemo(
    () => (isAllProjects ? allProjects : [project]),
    [allProjects, isAllProjects, project],
  );
  const query = useProjectDataList(projects);
  return (
    <Screen
      isFullWidth
      title={t('common.features.workload')}
      subtitle={isAllProjects ? t('workload.siteCount', { count: projects.length }) : project.name}
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('common.today')}
          onPress={() => setDate(getToday())}
        />
      }
    >
      {allProjects.length > 1 && (
        <View style={styles.scope}>
          <SwitchRow
            title={t('workload.allSites')}
            subtitle={isNarrow ? undefined : t('workload.allSitesHint')}
            value={isAllProjects}
            onChange={setIsAllProjects}
          />
        </View>
      )}
      <QueryView query={query}>
        {(dataList) => <WorkloadContent dataList={dataList} date={date} onDateChange={setDate} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ scope: { maxWidth: 480, paddingHorizontal: SPACING.page } });
