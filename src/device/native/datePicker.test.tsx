import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const clock = new Date('2027-03-01T19:30:00Z');

/** Shows the platform's picker and returns the props that the library received. */
function showPicker(onChange) {
  const options = { mode: 'time', clock, onChange };
  if (datePicker.presentation === 'dialog') {
    datePicker.open(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<datePicker.Picker {...options} />);
  return DateTimePicker.mock.lastCall[0];
}

test("the picker reads the clock in GMT instead of the phone's zone", () => {
  expect(showPicker(jest.fn())).toMatchObject({ value: clock, timeZoneName: 'GMT' });
});

test.each([
  ['set', [[clock]]],
  ['dismissed', []],
])('a %s event results in the calls %j', (type, expectedCalls) => {
  const onChange = jest.fn();

  showPicker(onChange).onChange({ type }, clock);

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
