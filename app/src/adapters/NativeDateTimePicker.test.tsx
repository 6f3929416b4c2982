import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { cleanup, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(cleanup);

  test('does not reset the open dialog when the form re-renders', () => {
    render(<NativeDateTimePicker mode="time" value="18:30" onChange={jest.fn()} onClose={jest.fn()} />);

    screen.rerender(<NativeDateTimePicker mode="time" value="18:30" onChange={jest.fn()} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['time', '18:30', '23:45'],
    ['date', '2027-01-08', '2027-02-01'],
  ])('reports the chosen %s as a wall-clock value', (mode, value, expectedValue) => {
    const handleChange = jest.fn();
    render(<NativeDateTimePicker mode={mode} value={value} onChange={handleChange} onClose={jest.fn()} />);

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, new Date('2027-02-01T23:45Z'));

    expect(handleChange).toHaveBeenCalledWith(expectedValue);
  });
});
