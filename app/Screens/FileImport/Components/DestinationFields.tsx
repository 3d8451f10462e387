import { AppText } from '@Components/AppText';
import { DateField } from '@Components/DateField';
import { Field } from '@Components/Field';
import { FormColorField } from '@Components/FormColorField';
import { OptionRow } from '@Components/OptionRow';
import { PRESET_ICONS } from '@Components/presetIcons';
import { ProjectNameField } from '@Components/ProjectNameField';
import { RowGroup } from '@Components/RowGroup';
import { SegmentedControl } from '@Components/SegmentedControl';
import { WorkWeekField } from '@Components/WorkWeekField';
import { useToday } from '@Hooks/useToday';
import type { ImportedSchedule, ImportOptions } from '@Import/types';
import type { ProjectValues } from '@Stores/projects';
import { INDUSTRY_PRESETS } from '@Types/records';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Destination, DESTINATION_TYPES } from '../hooks/useDestination';

interface DestinationFieldsProps {
  destination: Destination;
  control: Control<ProjectValues>;
  schedule: ImportedSchedule;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function DestinationFields(props: DestinationFieldsProps): ReactElement {
  const { destination, control, schedule, options, onChange } = props;
  const { t } = useTranslation();
  const today = useToday();
  const { field: preset } = useController({ control, name: 'industryPreset' });
  return (
    <>
      {destination.setType && (
        <Field label={t('fileImport.destination.label')}>
          <SegmentedControl
            label={t('fileImport.destination.label')}
            options={DESTINATION_TYPES.map((value) => ({
              value,
              label: t(`fileImport.destination.${value}`),
            }))}
            value={destination.type}
            onChange={destination.setType}
          />
        </Field>
      )}
      {destination.data ? (
        <>
          <AppText tone="secondaryText">
            {t('fileImport.destination.appendHint', { name: destination.data.project.name })}
          </AppText>
          {schedule.calendarExceptions.length > 0 && (
            <AppText tone="secondaryText">{t('fileImport.destination.calendarHint')}</AppText>
          )}
        </>
      ) : (
        <ProjectNameField control={control} name="name" />
      )}
      {!schedule.hasFileDates && (
        <>
          <AppText tone="secondaryText">{t('fileImport.noDates')}</AppText>
          <DateField
            label={t('sites.form.startDate')}
            value={options.startDate ?? today}
            onChange={(startDate) => onChange({ startDate })}
          />
        </>
      )}
      {!destination.data && (
        <>
          <RowGroup>
            <OptionRow
              icon={PRESET_ICONS[preset.value]}
              title={t('presets.label')}
              options={INDUSTRY_PRESETS.map((value) => ({
                value,
                label: t(`presets.names.${value}`),
              }))}
              value={preset.value}
              onChange={preset.onChange}
            />
          </RowGroup>
          <WorkWeekField
            value={options.workWeek ?? schedule.calendar.workWeek}
            onChange={(workWeek) => onChange({ workWeek })}
          />
          <FormColorField control={control} name="color" />
        </>
      )}
    </>
  );
}
