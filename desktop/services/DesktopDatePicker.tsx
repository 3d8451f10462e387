import { Dialog } from '@Components/Dialog';
import { MonthCalendar } from '@Components/MonthCalendar';
import { TextField } from '@Components/TextField';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useLanguage } from '@Hooks/useLanguage';
import { DATE_ORDERS_BY_LANGUAGE, parseTypedDate } from '@Import/parseTypedDate';
import type { DatePickerProps } from '@Services/DeviceServices';
import type { IsoDate } from '@Types/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A date can be typed in the app's language, or clicked on the month below it. */
export function DesktopDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onPick, onCancel } = props;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const dateOrder = DATE_ORDERS_BY_LANGUAGE[useLanguage()];
  const formatFullDate = (date: IsoDate): string => formatDate(date, 'dayMonthYear');
  const [text, setText] = useState(formatFullDate(value));
  const [month, setMonth] = useState(value);
  const [error, setError] = useState<string>();
  const typedDate = parseTypedDate(text, dateOrder, value);
  const isInRange = (date: IsoDate): boolean => date >= minimumDate && date <= maximumDate;

  function changeText(nextText: string): void {
    const date = parseTypedDate(nextText, dateOrder, value);
    if (date) setMonth(date);
    setText(nextText);
    setError(undefined);
  }

  function submitText(): void {
    if (!typedDate) {
      setError(t('desktop.datePicker.invalid', { date: formatFullDate(value) }));
    } else if (typedDate < minimumDate) {
      setError(t('desktop.datePicker.tooEarly', { date: formatFullDate(minimumDate) }));
    } else if (typedDate > maximumDate) {
      setError(t('desktop.datePicker.tooLate', { date: formatFullDate(maximumDate) }));
    } else {
      onPick(typedDate);
    }
  }

  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={submitText}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('desktop.datePicker.label')}
        value={text}
        error={error}
        onChangeText={changeText}
      />
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        onDayPress={onPick}
        getDayState={(date) => ({ isSelected: date === typedDate, isDisabled: !isInRange(date) })}
      />
    </Dialog>
  );
}
