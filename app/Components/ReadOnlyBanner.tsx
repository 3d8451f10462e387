import { usePlanGate } from '@Hooks/usePlanGate';
import type { ProjectAccess } from '@Stores/access';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { PaneContext } from './SplitView';

/** Says why a project cannot be edited. Renders nothing when it can. */
export function ReadOnlyBanner({ access }: { access: ProjectAccess }): ReactElement | null {
  const { t } = useTranslation();
  const { explainLimit } = usePlanGate();
  // The list pane has the banner already.
  const isInDetailPane = useContext(PaneContext) === 'detail';
  if (access.readOnlyReason === null || isInDetailPane) return null;
  if (access.readOnlyReason === 'viewer') {
    return <Banner icon={Eye} message={t('common.readOnly.viewer')} />;
  }
  return (
    <Banner
      icon={Lock}
      tone="warning"
      message={t('common.readOnly.projectLimit')}
      onPress={() => explainLimit('projectLimit', access.role)}
    />
  );
}
