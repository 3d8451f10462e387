import { AppText } from '@Components/AppText';
import { OptionRow } from '@Components/OptionRow';
import { RowGroup } from '@Components/RowGroup';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface YearRowProps {
  year: number;
  onChange: (year: number) => void;
}

const YEAR_OFFSETS = [-2, -1, 0, 1, 2];

/** Corrects the year that is assumed for a file whose dates have none. */
export function YearRow({ year, onChange }: YearRowProps): ReactElement {
  const { t } = useTranslation();
  const years = YEAR_OFFSETS.map((offset) => String(year + offset));
  return (
    <>
      <RowGroup>
        <OptionRow
          icon={CalendarSearch}
          title={t('fileImport.year.label')}
          options={years.map((value) => ({ value, label: value }))}
          value={String(year)}
          onChange={(value) => onChange(Number(value))}
        />
      </RowGroup>
      <AppText variant="caption" tone="secondaryText">
        {t('fileImport.year.hint')}
      </AppText>
    </>
  );
}
