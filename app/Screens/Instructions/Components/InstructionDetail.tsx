import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { Screen } from '@Components/Screen';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useInstruction } from '@Stores/hooks/useInstructions';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstructionView } from './InstructionView';

export function InstructionDetail({ instructionId }: { instructionId: string }): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const query = useInstruction(project.id, instructionId);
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
