import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A day is a `YYYY-MM-DD` string: the same day in every time zone, and comparable with < and >.

/** The day that a Date falls on by this device's clock. */
export const dayOf = (date) => format(date, 'yyyy-MM-dd');

export const shiftDay = (day, count) => dayOf(addDays(parseISO(day), count));
export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));
export const formatDay = (day, pattern = 'MMM d, yyyy') => format(parseISO(day), pattern);
