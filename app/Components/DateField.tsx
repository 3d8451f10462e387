import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useDatePicker } from '@Hooks/useDatePicker';
import type { IsoDate } from '@Types/dates';
import type { DateStyle } from '@Utils/dateFormatter';
import { getToday } from '@Utils/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  dateStyle?: DateStyle;
}

export function DateField(props: DateFieldProps): ReactElement {
  const {
    value,
    onChange,
    minimumDate,
    maximumDate,
    dateStyle = 'weekdayDayMonthYear',
    ...fieldProps
  } = props;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { datePicker, openDatePicker } = useDatePicker({
    title: fieldProps.label,
    value: value ?? getToday(),
    minimumDate,
    maximumDate,
    onPick: onChange,
  });
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        isEmpty={value === null}
        valueLabel={value ? formatDate(value, dateStyle) : t('common.none')}
        onPress={openDatePicker}
      />
      {datePicker}
    </>
  );
}
