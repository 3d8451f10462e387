import { Columns } from '@Components/Columns';
import { FormScrollView } from '@Components/FormScrollView';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useProjectData } from '@Stores/hooks/useProjectData';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureSection } from './Components/FeatureSection';
import { LocationSection } from './Components/LocationSection';
import { ProjectLinks } from './Components/ProjectLinks';
import { RequiredFieldSection } from './Components/RequiredFieldSection';

export function ProjectSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const query = useProjectData(project.id);
  const { canEdit } = access;
  return (
    <Screen card="columns" title={t('projectSettings.title')} subtitle={project.name}>
      <QueryView query={query}>
        {(data) => (
          <FormScrollView>
            <ReadOnlyBanner access={access} />
            <Columns>
              <>
                <Section title={t('projectSettings.general')}>
                  <ProjectLinks data={data} canEdit={canEdit} />
                </Section>
                <FeatureSection project={project} canEdit={canEdit} />
              </>
              <>
                {project.featureToggles.dailyReports && (
                  <RequiredFieldSection project={project} canEdit={canEdit} />
                )}
                <LocationSection project={project} canEdit={canEdit} />
              </>
            </Columns>
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
