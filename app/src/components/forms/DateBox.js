import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { dayOf } from '#rules/days';
import { formatInZone } from '#rules/zones';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import PickerBox from './PickerBox';

// The pickers run in UTC, so that the phone's own zone and clock changes never shift what was picked.
const asDate = (value) => new Date(`${value.length > 10 ? value : `${value}T08:00`}:00Z`);

/** A day (`YYYY-MM-DD`) or, with `hasTime`, a wall time (`YYYY-MM-DDTHH:mm`). Null when empty. */
export default function DateBox({ value, onChange, hasTime, isClearable, style, ...box }) {
  const [spinnerDate, setSpinnerDate] = useState(null);
  const choose = (date) => onChange(date.toISOString().slice(0, hasTime ? 16 : 10));

  function openOnAndroid(mode, date) {
    const next = (_event, picked) => (hasTime && mode === 'date' ? openOnAndroid('time', picked) : choose(picked));
    DateTimePickerAndroid.open({ mode, value: date, timeZoneName: 'UTC', is24Hour: true, onValueChange: next });
  }

  function open() {
    const date = asDate(value || dayOf(new Date()));
    if (Platform.OS === 'android') openOnAndroid('date', date);
    else setSpinnerDate(date);
  }

  function finishOnIos() {
    if (spinnerDate) choose(spinnerDate);
    setSpinnerDate(null);
  }

  const text = value
    ? formatInZone(asDate(value).toISOString(), 'UTC', hasTime ? 'ddd MMM D, HH:mm' : 'MMM D, YYYY')
    : undefined;
  return (
    <View style={[tw`flex-row items-start`, style]}>
      <PickerBox {...box} text={text} icon="calendar" onPress={open} style={tw`flex-1`} />
      {isClearable && Boolean(value) && (
        <IconButton icon="close" label={`Clear ${box.label}`} onPress={() => onChange(null)} style={tw`mt-6`} />
      )}
      <Sheet
        visible={spinnerDate !== null}
        title={box.label}
        onClose={() => setSpinnerDate(null)}
        footer={<Button title="Done" onPress={finishOnIos} />}
      >
        {spinnerDate && (
          <DateTimePicker
            testID="date-picker"
            mode={hasTime ? 'datetime' : 'date'}
            display="spinner"
            timeZoneName="UTC"
            themeVariant="light"
            value={spinnerDate}
            onValueChange={(_event, date) => setSpinnerDate(date)}
          />
        )}
      </Sheet>
    </View>
  );
}
