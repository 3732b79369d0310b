import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateBox from '../src/components/forms/DateBox';

async function pick(instant) {
  const timestamp = Date.parse(instant);
  dateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  timeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp, utcOffset: 0 });
  fireEvent.press(screen.getByRole('button', { name: /^When:/ }));
  if (Platform.OS === 'android') return;
  fireEvent(await screen.findByTestId('date-picker'), 'change', { nativeEvent: { timestamp } });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each([
  ['day', false, '2027-03-14'],
  // No clock in Chicago shows 02:30 that day, but one in Phoenix does.
  ['wall time', true, '2027-03-14T02:30'],
])('the picked %s is kept as picked, whatever zone the phone is in', async (_name, hasTime, expected) => {
  const onChange = jest.fn();
  render(<DateBox label="When" value={null} hasTime={hasTime} onChange={onChange} />);
  await pick('2027-03-14T02:30:00Z');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expected));
});
