import { useDatePicker } from '@Hooks/useDatePicker';
import type { IsoDate } from '@Types/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface DatePickerButtonProps {
  value: IsoDate;
  onPick: (date: IsoDate) => void;
  maximumDate?: IsoDate;
}

/** A header button that opens the device's date picker. */
export function DatePickerButton(props: DatePickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t('common.chooseDate');
  const { datePicker, openDatePicker } = useDatePicker({ ...props, title: label });
  return (
    <>
      <IconButton isFilled icon={Calendar} label={label} onPress={openDatePicker} />
      {datePicker}
    </>
  );
}
