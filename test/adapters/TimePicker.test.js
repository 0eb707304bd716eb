import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../adapters/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../Components/TimePickerDialog', () => ({
  TimePickerDialog: ({ TimeInput, value, onConfirm }) => (
    <TimeInput label="Time" value={value} onChange={onConfirm} />
  ),
}));

const PICKED_DATE = new Date('2027-01-01T02:05:00Z');

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<TimePicker title="Monday" value="18:30" {...handlers} />);
  return handlers;
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

afterEach(() => {
  DateTimePickerAndroid.open.mockClear();
});

test('Android opens a 24-hour dialog at the given time', () => {
  renderPicker('android');

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    is24Hour: true,
    timeZoneName: 'UTC',
    value: new Date('2027-01-01T18:30:00Z'),
  });
});

test('Android opens one dialog however often the picker renders', () => {
  renderPicker('android');

  screen.rerender(<TimePicker value="18:30" onConfirm={jest.fn()} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('Android reports the picked time as HH:mm', () => {
  const { onConfirm } = renderPicker('android');

  getDialogOptions().onValueChange({}, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith('02:05');
});

test('Android reports a dismissed dialog', () => {
  const { onCancel } = renderPicker('android');

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

test('iOS reports the time of its spinner as HH:mm', () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith('02:05');
});
