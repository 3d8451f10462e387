import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import { useServices } from '@Contexts/RuntimeContext';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { IsoDate } from '@Types/dates';
import type { DateStyle } from '@Utils/dateFormatter';
import { getToday } from '@Utils/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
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
    minimumDate = MIN_DATE,
    maximumDate = MAX_DATE,
    dateStyle = 'weekdayDayMonthYear',
    ...fieldProps
  } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        isEmpty={value === null}
        valueLabel={value ? formatDate(value, dateStyle) : t('common.none')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPickerOpen(false)}
          onPick={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
