// The pickers on a phone in London, where it is still the day before.
import SystemPicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/components/picker/DateTimePicker';
import { android } from '../support/androidMock';

const VALUE = Date.parse('2027-01-13T09:30+11:00');

function show(props) {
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

if (Platform.OS === 'android')
  describe('Android', () => {
    const { datePicker, timePicker } = android;
    const answer = (dialog, action, time) =>
      dialog.open.mockResolvedValue({ action, timestamp: Date.parse(time) });
    const open = () =>
      act(async () => fireEvent.press(screen.getByRole('button')));

    beforeEach(() => jest.clearAllMocks());

    test("shows Sydney's time, not the phone's", () => {
      expect(new Date(VALUE).getHours()).toBe(22);
      show();
      expect(
        screen.getByRole('button', { name: 'Depart, Wed 13 Jan, 09:30' })
      ).toBeTruthy();
    });

    test('asks for the date and then the time, across a clock change', async () => {
      const onChange = show();
      answer(datePicker, 'dateSetAction', '2027-04-05T09:30+10:00');
      answer(timePicker, 'timeSetAction', '2027-04-05T06:15+10:00');
      await open();
      for (const dialog of [datePicker, timePicker])
        expect(dialog.open.mock.lastCall[0].timeZoneName).toBe(
          'Australia/Sydney'
        );
      expect(onChange.mock.calls).toEqual([
        [Date.parse('2027-04-05T06:15+10:00')],
      ]);
    });

    test('changes nothing when the time is cancelled', async () => {
      const onChange = show();
      answer(datePicker, 'dateSetAction', '2027-04-05T09:30+10:00');
      answer(timePicker, 'dismissedAction');
      await open();
      expect(timePicker.open).toHaveBeenCalledTimes(1);
      expect(onChange).not.toHaveBeenCalled();
    });

    test('holds a time to the limits, which its dialog lacks', async () => {
      const onChange = show({ mode: 'time', minimum: VALUE });
      answer(timePicker, 'timeSetAction', '2027-01-13T06:00+11:00');
      await open();
      expect(onChange.mock.calls).toEqual([[VALUE]]);
    });
  });

if (Platform.OS === 'ios')
  test("iOS picks whole minutes in Sydney's zone", () => {
    const onChange = show();
    const picker = screen.UNSAFE_getByType(SystemPicker);
    expect(picker.props.timeZoneName).toBe('Australia/Sydney');
    fireEvent(picker, 'valueChange', {}, new Date('2027-01-14T17:05:42+11:00'));
    expect(onChange.mock.calls).toEqual([
      [Date.parse('2027-01-14T17:05+11:00')],
    ]);
  });
