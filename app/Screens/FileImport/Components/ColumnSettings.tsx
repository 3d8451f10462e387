import { AppText } from '@Components/AppText';
import { FormScrollView } from '@Components/FormScrollView';
import { OptionRow } from '@Components/OptionRow';
import type { Option } from '@Components/OptionSheet';
import { RowGroup } from '@Components/RowGroup';
import { formatColumnLetter } from '@Import/table/sheet';
import {
  COLUMN_FIELDS,
  type ColumnField,
  DATE_ORDERS,
  type ImportOptions,
  type TableLayout,
  YEAR_RULES,
} from '@Import/types';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLUMN_ICONS } from '../columnIcons';

interface ColumnSettingsProps {
  layout: TableLayout;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** The choices that apply to one sheet only. */
const NO_SHEET_OPTIONS: ImportOptions = {
  columns: undefined,
  dateOrder: undefined,
  year: undefined,
  yearRule: undefined,
};

/** Corrects which sheet is read, which column holds each field, and the answers about dates. */
export function ColumnSettings({ layout, options, onChange }: ColumnSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { sheetNames, sheetName, columns, mapping } = layout;
  const { dateOrder, yearRule } = options;
  const hasSeveralSheets = sheetNames.length > 1;
  const columnOptions: Option<string | null>[] = [
    { value: null, label: t('fileImport.columns.none') },
    ...columns.map(({ index, header, example }) => ({
      value: String(index),
      label: `${formatColumnLetter(index)} · ${header || example}`,
      description: header && example,
    })),
  ];

  function assignColumn(field: ColumnField, columnIndex: number | null): void {
    const nextMapping = { ...mapping };
    for (const otherField of COLUMN_FIELDS) {
      if (mapping[otherField] === columnIndex) nextMapping[otherField] = null;
    }
    onChange({ columns: { ...nextMapping, [field]: columnIndex } });
  }

  return (
    <FormScrollView>
      {(hasSeveralSheets || dateOrder || yearRule) && (
        <RowGroup>
          {hasSeveralSheets && (
            <OptionRow
              icon={Sheet}
              title={t('fileImport.columns.sheet')}
              options={sheetNames.map((name) => ({ value: name, label: name }))}
              value={sheetName}
              onChange={(name) => onChange({ ...NO_SHEET_OPTIONS, sheetName: name })}
            />
          )}
          {dateOrder && (
            <OptionRow
              icon={CalendarSearch}
              title={t('fileImport.dateOrder.label')}
              options={DATE_ORDERS.map((value) => ({
                value,
                label: t(`fileImport.dateOrder.${value}`),
              }))}
              value={dateOrder}
              onChange={(value) => onChange({ dateOrder: value })}
            />
          )}
          {yearRule && (
            <OptionRow
              icon={CalendarRange}
              title={t('fileImport.yearRule.label')}
              options={YEAR_RULES.map((value) => ({
                value,
                label: t(`fileImport.yearRule.${value}`),
              }))}
              value={yearRule}
              onChange={(value) => onChange({ yearRule: value })}
            />
          )}
        </RowGroup>
      )}
      <AppText variant="caption" tone="secondaryText">
        {t('fileImport.columns.hint')}
      </AppText>
      <RowGroup>
        {COLUMN_FIELDS.map((field) => (
          <OptionRow
            key={field}
            icon={COLUMN_ICONS[field]}
            title={t(`fileImport.fields.${field}`)}
            options={columnOptions}
            value={mapping[field]?.toString() ?? null}
            onChange={(value) => assignColumn(field, value === null ? null : Number(value))}
          />
        ))}
      </RowGroup>
    </FormScrollView>
  );
}
