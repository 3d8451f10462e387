import { Dialog } from '@Components/Dialog';
import { MonthCalendar } from '@Components/MonthCalendar';
import { FONT_FAMILIES, RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { DatePickerProps } from '@Services/DeviceServices';
import type { IsoDate } from '@Types/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A date can be typed into the browser's date input, or clicked on the month below it. */
export function DesktopDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onPick, onCancel } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [typedDate, setTypedDate] = useState(value);
  const [month, setMonth] = useState(value);
  const isInRange = (date: IsoDate): boolean => date >= minimumDate && date <= maximumDate;

  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      isConfirmDisabled={!isInRange(typedDate)}
      onConfirm={() => onPick(typedDate)}
      onCancel={onCancel}
    >
      <input
        autoFocus
        type="date"
        aria-label={title}
        value={typedDate}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => {
          setTypedDate(target.value);
          if (isInRange(target.value)) setMonth(target.value);
        }}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || !isInRange(typedDate)) return;
          // The key would otherwise also press the button that gets the focus back.
          event.preventDefault();
          onPick(typedDate);
        }}
        style={{
          height: SIZE.field,
          padding: '0 16px',
          border: 0,
          outlineColor: colors.primaryText,
          borderRadius: RADIUS.card,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `15px ${FONT_FAMILIES.medium}`,
        }}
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
