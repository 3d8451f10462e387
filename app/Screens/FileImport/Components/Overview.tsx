import { Banner } from '@Components/Banner';
import { FormScrollView } from '@Components/FormScrollView';
import { usePlanGate } from '@Hooks/usePlanGate';
import type { ImportedSchedule } from '@Import/types';
import type { Role } from '@Types/records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOmission } from '../warningItems';
import { SummaryCard } from './SummaryCard';

interface OverviewProps extends PropsWithChildren {
  schedule: ImportedSchedule;
  color: string;
  editableRowCount: number;
  role: Role;
  onShowWarnings: () => void;
}

/** What the import contains and changes. `children` are the fields of its destination. */
export function Overview(props: OverviewProps): ReactElement {
  const { schedule, color, editableRowCount, role, onShowWarnings, children } = props;
  const { t } = useTranslation();
  const { explainLimit } = usePlanGate();
  const { tasks, warnings } = schedule;
  const omissionCount = warnings.filter(({ code }) => isOmission(code)).length;
  const adjustmentCount = warnings.length - omissionCount;
  return (
    <FormScrollView>
      <SummaryCard schedule={schedule} color={color} />
      {warnings.length === 0 && (
        <Banner icon={CircleCheck} tone="success" message={t('fileImport.noWarnings')} />
      )}
      {omissionCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('fileImport.omissionCount', { count: omissionCount })}
          onPress={onShowWarnings}
        />
      )}
      {adjustmentCount > 0 && (
        <Banner
          icon={Info}
          tone="primaryText"
          message={t('fileImport.adjustmentCount', { count: adjustmentCount })}
          onPress={onShowWarnings}
        />
      )}
      {tasks.length > editableRowCount && (
        <Banner
          icon={Lock}
          tone="warning"
          message={t('fileImport.rowLimit', {
            count: tasks.length - editableRowCount,
            first: editableRowCount + 1,
            last: tasks.length,
          })}
          onPress={() => explainLimit('rowLimit', role)}
        />
      )}
      {children}
    </FormScrollView>
  );
}
