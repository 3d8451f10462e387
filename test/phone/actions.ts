import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { toLocalNoon } from '@Utils/dates';

import { flushUpdates } from './renderApp';

/** Presses the topmost control with the accessible `name`. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function moveSlider(label: string | RegExp, value: number) {
  const slider = await screen.findByLabelText(label);
  await act(async () => fireEvent(slider, 'change', { nativeEvent: { value } }));
}

/** Chooses `date` in the open native date picker. */
export async function pickDate(date: string) {
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  await act(async () => picker.props.onValueChange({}, toLocalNoon(date)));
  if (screen.UNSAFE_queryByType(DateTimePicker)) await pressControl('Done');
}
