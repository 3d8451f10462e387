import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import { useServices } from '@Contexts/RuntimeContext';
import type { IsoDate } from '@Types/dates';
import { type ReactNode, useState } from 'react';

interface DatePickerOptions {
  title: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onPick: (date: IsoDate) => void;
}

interface DatePickerState {
  /** For the caller to render. */
  datePicker: ReactNode;
  openDatePicker: () => void;
}

/** The device's date picker, which closes after a choice. */
export function useDatePicker(options: DatePickerOptions): DatePickerState {
  const { title, value, minimumDate = MIN_DATE, maximumDate = MAX_DATE, onPick } = options;
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return {
    openDatePicker: () => setIsOpen(true),
    datePicker: isOpen && (
      <DatePicker
        title={title}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onCancel={() => setIsOpen(false)}
        onPick={(date) => {
          setIsOpen(false);
          onPick(date);
        }}
      />
    ),
  };
}
