import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ScreenProps } from '@Routes/types';
import { useProjectData } from '@Stores/hooks/useProjectData';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportFailure } from './Components/ImportFailure';
import { ImportPreview } from './Components/ImportPreview';
import { ReadingProgress } from './Components/ReadingProgress';
import { SourceButtons } from './Components/SourceButtons';
import { SupportedFormats } from './Components/SupportedFormats';
import type { AppendTarget } from './hooks/useDestination';
import { useImportSource } from './hooks/useImportSource';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  return route.params?.projectId ? <ProjectImport /> : <ImportFlow />;
}

/** Offers the route's project as a target, if the user can edit it. */
function ProjectImport(): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const query = useProjectData(project.id);
  if (query.status === 'ready') {
    return <ImportFlow target={access.canEdit ? { data: query.data, access } : undefined} />;
  }
  return (
    <Screen title={t('fileImport.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ImportFlow({ target }: { target?: AppendTarget }): ReactElement {
  const { t } = useTranslation();
  const [state, actions] = useImportSource();
  if (state.status === 'opened') {
    return <ImportPreview source={state.source} target={target} actions={actions} />;
  }
  if (state.status === 'reading') {
    return <ReadingProgress {...state} stage="reading" onCancel={actions.clearSource} />;
  }
  return (
    <Screen
      card="form"
      title={t('fileImport.title')}
      subtitle={state.fileName ?? target?.data.project.name}
      footer={<SourceButtons actions={actions} />}
    >
      {state.status === 'failed' ? <ImportFailure error={state.error} /> : <SupportedFormats />}
    </Screen>
  );
}
