import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { useRunEdit } from '@Hooks/useRunEdit';
import { toggleRequiredReportField } from '@Stores/projectSettings';
import { REPORT_FIELDS, type ReportField } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import HardHat from 'lucide-react-native/icons/hard-hat';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettingsSectionProps } from '../types';
import { SettingSwitch } from './SettingSwitch';

const FIELD_ICONS: Record<ReportField, LucideIcon> = {
  weather: CloudSun,
  tempC: Thermometer,
  headcount: HardHat,
  notes: NotebookPen,
};

export function RequiredFieldSection({ project, canEdit }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  return (
    <Section title={t('projectSettings.requiredFields.title')}>
      <RowGroup>
        {REPORT_FIELDS.map((field) => (
          <SettingSwitch
            key={field}
            icon={FIELD_ICONS[field]}
            title={t(`projectSettings.requiredFields.${field}`)}
            value={project.requiredReportFields.includes(field)}
            canEdit={canEdit}
            onToggle={() =>
              runEdit((workspace) => toggleRequiredReportField(workspace, project.id, field))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
