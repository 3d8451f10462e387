import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

const DATES = { value: '2027-01-20', minimumDate: '2027-01-01', maximumDate: '2027-12-31' };

function createPicker(onPick = jest.fn()) {
  return <AndroidDatePicker {...DATES} title="Start" onPick={onPick} onCancel={jest.fn()} />;
}

it.each(['value', 'onValueChange', 'onDismiss'])('keeps %s when its parent renders', (propName) => {
  render(createPicker());
  const initialProp = screen.root.props[propName];

  screen.rerender(createPicker());

  expect(screen.root.props[propName]).toBe(initialProp);
});

it('passes the picked date to the latest onPick', () => {
  const onPick = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onPick));

  fireEvent(screen.root, 'valueChange', {}, new Date(2027, 1, 3, 12));

  expect(onPick).toHaveBeenCalledWith('2027-02-03');
});
