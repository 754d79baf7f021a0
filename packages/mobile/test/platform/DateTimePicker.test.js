// The pickers on a phone in London, where it is still the day before.
import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/services/platform/DateTimePicker';

const VALUE = Date.parse('2027-01-13T09:30+11:00');
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');

function show(platform, props) {
  Platform.OS = platform;
  openDialog.mockReset().mockImplementation(() => {});
  const onChange = jest.fn();
  render(
    <DateTimePicker
      mode="datetime"
      label="Depart"
      value={VALUE}
      onChange={onChange}
      {...props}
    />
  );
  return onChange;
}

function answerDialog(mode, time) {
  const [dialog] = openDialog.mock.lastCall;
  expect(dialog).toMatchObject({ mode, timeZoneName: 'Australia/Sydney' });
  dialog.onValueChange({}, new Date(time));
}

test("Android shows Sydney's time, not the phone's", () => {
  expect(new Date(VALUE).getHours()).toBe(22);
  show('android');
  expect(
    screen.getByRole('button', { name: 'Depart, Wed 13 Jan, 09:30' })
  ).toBeTruthy();
});

test('Android asks for the date and then the time, across a clock change', () => {
  const onChange = show('android');
  fireEvent.press(screen.getByRole('button'));
  answerDialog('date', '2027-04-05T09:30+10:00');
  expect(onChange).not.toHaveBeenCalled();
  answerDialog('time', '2027-04-05T06:15+10:00');
  expect(onChange.mock.calls).toEqual([[Date.parse('2027-04-05T06:15+10:00')]]);
});

test("Android's time dialog has no limits, so the answer is held to them", () => {
  const onChange = show('android', { mode: 'time', minimum: VALUE });
  fireEvent.press(screen.getByRole('button'));
  answerDialog('time', '2027-01-13T06:00+11:00');
  expect(onChange.mock.calls).toEqual([[VALUE]]);
});

test("iOS picks whole minutes in Sydney's zone", () => {
  const onChange = show('ios');
  const picker = screen.UNSAFE_getByType(SystemPicker);
  expect(picker.props.timeZoneName).toBe('Australia/Sydney');
  fireEvent(picker, 'valueChange', {}, new Date('2027-01-14T17:05:42+11:00'));
  expect(onChange.mock.calls).toEqual([[Date.parse('2027-01-14T17:05+11:00')]]);
});
