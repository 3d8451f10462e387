import { Banner } from '@Components/Banner';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenTask } from '../types';

/** Says why the task cannot be saved. Renders nothing when it can. */
export function RestrictionBanner({ task }: { task: OpenTask }): ReactElement {
  const { t } = useTranslation();
  const { explainLimit } = usePlanGate();
  const access = useProjectAccess(task.data.project);
  switch (task.restriction) {
    case 'deleted':
      return (
        <Banner icon={TriangleAlert} tone="warning" message={t('taskEditor.deletedElsewhere')} />
      );
    case 'rowLimit':
      return (
        <Banner
          icon={Lock}
          tone="warning"
          message={t('taskEditor.rowLimit', { rowLimit: access.rowLimit })}
          onPress={() => explainLimit('rowLimit', access.role)}
        />
      );
    default:
      return <ReadOnlyBanner access={access} />;
  }
}
