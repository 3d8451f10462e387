import DateTimePicker from '@react-native-community/datetimepicker';
import { toLocalIsoDate, toLocalNoon } from '@Utils/dates';
import { type ReactElement, useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { DatePickerProps } from '../DeviceServices';

/** The system's dialog. A new `value` or handler would reset the selection, so both are stable. */
export function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const [initialDate] = useState(() => toLocalNoon(props.value));
  const latestPropsRef = useRef(props);
  useLayoutEffect(() => {
    latestPropsRef.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestPropsRef.current.onPick(toLocalIsoDate(date)),
    [],
  );
  const handleDismiss = useCallback(() => latestPropsRef.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      value={initialDate}
      minimumDate={toLocalNoon(props.minimumDate)}
      maximumDate={toLocalNoon(props.maximumDate)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
