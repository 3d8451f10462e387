import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ScreenProps } from '@Routes/types';
import { useInstruction } from '@Stores/hooks/useInstructions';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstructionView } from './Components/InstructionView';

export function InstructionDetailScreen({ route }: ScreenProps<'InstructionDetail'>): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const query = useInstruction(project.id, route.params.instructionId);
  if (query.status === 'ready' && query.data) return <InstructionView instruction={query.data} />;
  return (
    <Screen title={t('instructions.title')} subtitle={project.name}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Megaphone}
            title={t('instructions.missing.title')}
            message={t('instructions.missing.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
