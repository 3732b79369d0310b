import { shiftDay } from './days.js';
import { lastCompletePayWeek } from './payWeek.js';

const firstOfMonth = (day) => `${day.slice(0, 7)}-01`;
const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The periods that a bookkeeper usually asks for, by name. */
export function exportPeriods(today, payWeekStartsOn) {
  const { period_start, period_end } = lastCompletePayWeek(today, payWeekStartsOn);
  const endOfLastMonth = shiftDay(firstOfMonth(today), -1);
  const year = Number(today.slice(0, 4));
  return {
    'Last pay week': { from: period_start, to: period_end },
    'Last month': { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
    'This year': wholeYear(year),
    'Last year': wholeYear(year - 1),
  };
}
