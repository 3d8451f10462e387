import { AppText } from '@Components/AppText';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { useRunEdit } from '@Hooks/useRunEdit';
import { toggleFeature } from '@Stores/projectSettings';
import { type Feature, FEATURES } from '@Types/records';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettingsSectionProps } from '../types';
import { SettingSwitch } from './SettingSwitch';

const FEATURE_ICONS: Record<Feature, LucideIcon> = {
  dailyReports: ClipboardPen,
  instructions: Megaphone,
  workload: ChartColumn,
  todos: ListChecks,
};

export function FeatureSection({ project, canEdit }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  return (
    <Section title={t('projectSettings.features.title')}>
      <RowGroup>
        {FEATURES.map((feature) => (
          <SettingSwitch
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={t(`common.features.${feature}`)}
            value={project.featureToggles[feature]}
            canEdit={canEdit}
            onToggle={() => runEdit((workspace) => toggleFeature(workspace, project.id, feature))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="secondaryText">
        {t('projectSettings.features.hint')}
      </AppText>
    </Section>
  );
}
