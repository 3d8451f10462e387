import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import { useServices } from '@Contexts/RuntimeContext';
import type { IsoDate } from '@Types/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface DatePickerButtonProps {
  value: IsoDate;
  onPick: (date: IsoDate) => void;
  maximumDate?: IsoDate;
}

/** A header button that opens the device's date picker. */
export function DatePickerButton(props: DatePickerButtonProps): ReactElement {
  const { value, onPick, maximumDate = MAX_DATE } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('dailyReports.chooseDate');
  return (
    <>
      <IconButton isFilled icon={Calendar} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          title={label}
          value={value}
          minimumDate={MIN_DATE}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onPick={(date) => {
            setIsOpen(false);
            onPick(date);
          }}
        />
      )}
    </>
  );
}
