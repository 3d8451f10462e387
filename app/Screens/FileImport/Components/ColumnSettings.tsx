import { AppText } from '@Components/AppText';
import { Field } from '@Components/Field';
import { FormScrollView } from '@Components/FormScrollView';
import type { Option } from '@Components/OptionSheet';
import { RowGroup } from '@Components/RowGroup';
import { SegmentedControl } from '@Components/SegmentedControl';
import { formatColumnLetter } from '@Import/table/sheet';
import {
  COLUMN_FIELDS,
  type ColumnField,
  DATE_ORDERS,
  type ImportOptions,
  type TableLayout,
} from '@Import/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from './ChoiceRow';

interface ColumnSettingsProps {
  layout: TableLayout;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** Corrects which sheet is read, which column holds each field, and the order of day and month. */
export function ColumnSettings({ layout, options, onChange }: ColumnSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { sheetNames, sheetName, columns, mapping } = layout;
  const columnOptions: Option<number | null>[] = [
    { value: null, label: t('fileImport.columns.none') },
    ...columns.map(({ index, header, example }) => ({
      value: index,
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
      {sheetNames.length > 1 && (
        <RowGroup>
          <ChoiceRow
            title={t('fileImport.columns.sheet')}
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            value={sheetName}
            onChange={(name) =>
              onChange({ sheetName: name, columns: undefined, dateOrder: undefined })
            }
          />
        </RowGroup>
      )}
      {options.dateOrder && (
        <Field label={t('fileImport.dateOrder.label')}>
          <SegmentedControl
            label={t('fileImport.dateOrder.label')}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`fileImport.dateOrder.${value}`),
            }))}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        </Field>
      )}
      <AppText variant="caption" tone="secondaryText">
        {t('fileImport.columns.hint')}
      </AppText>
      <RowGroup>
        {COLUMN_FIELDS.map((field) => (
          <ChoiceRow
            key={field}
            title={t(`fileImport.fields.${field}`)}
            options={columnOptions}
            value={mapping[field] ?? null}
            onChange={(columnIndex) => assignColumn(field, columnIndex)}
          />
        ))}
      </RowGroup>
    </FormScrollView>
  );
}
