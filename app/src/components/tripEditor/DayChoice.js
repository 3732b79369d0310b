import { useState } from 'react';
import { View } from 'react-native';
import { dayOf, formatDay, shiftDay } from '#rules/days';
import { day as daySchema } from '#rules/schemas/fields';
import { tw } from '../../styles/theme';
import Chips from '../common/Chips';
import IconButton from '../common/IconButton';
import DateBox from '../forms/DateBox';

const DAYS_OFFERED = 7;

/** A week of days from `firstDay` (or today) to tap, and a calendar for any other. */
export default function DayChoice({ value, onChange, error, firstDay }) {
  const [isCalendarAsked, setIsCalendarAsked] = useState(false);
  const today = dayOf(new Date());
  const start = daySchema.safeParse(firstDay).data ?? today;
  const names = { [today]: 'Today', [shiftDay(today, 1)]: 'Tomorrow' };
  const options = Array.from({ length: DAYS_OFFERED }, (_, count) => shiftDay(start, count)).map((day) => ({
    value: day,
    label: names[day] ?? formatDay(day, 'EEE MMM d'),
  }));

  // Once shown, the calendar stays, or it would vanish under someone who is typing a date into it.
  if (!isCalendarAsked && !options.some((option) => option.value === value)) setIsCalendarAsked(true);
  if (isCalendarAsked) return <DateBox label="Day" value={value} onChange={onChange} error={error} />;
  return (
    <View style={tw`-my-1 -mr-3 -ml-4 flex-row`}>
      <View style={tw`flex-1`}>
        <Chips isScrolling label="Days" options={options} value={value} onChange={onChange} />
      </View>
      <IconButton icon="calendar" color="action" label="Another day" onPress={() => setIsCalendarAsked(true)} />
    </View>
  );
}
