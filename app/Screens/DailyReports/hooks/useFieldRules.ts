import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ReportField } from '@Types/records';
import { useTranslation } from 'react-i18next';

/** Returns whether the project requires `field`, and its label, marked accordingly. */
export function useFieldRules(field: ReportField): { label: string; isRequired: boolean } {
  const { t } = useTranslation();
  const isRequired = useRouteProject().requiredReportFields.includes(field);
  const name = t(`dailyReports.fields.${field}`);
  return { label: isRequired ? `${name} *` : name, isRequired };
}
