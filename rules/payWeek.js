import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { formatDay, shiftDay } from './days.js';
import { sumMoney } from './money.js';
import { groupBy } from './objects.js';

export const CHARTED_WEEKS = 12;

/** The pay week that holds a day. `startsOn` is the company's first weekday, with Sunday as 0. */
export function payWeekOf(day, startsOn) {
  const period_start = shiftDay(day, -((getDay(parseISO(day)) - startsOn + 7) % 7));
  return { period_start, period_end: shiftDay(period_start, 6) };
}

export const lastCompletePayWeek = (today, startsOn) => payWeekOf(shiftDay(today, -7), startsOn);

/** "Sep 3 – Sep 9, 2019". */
export function formatPeriod({ period_start, period_end }) {
  const isOneYear = period_start.slice(0, 4) === period_end.slice(0, 4);
  return `${formatDay(period_start, isOneYear ? 'MMM d' : undefined)} – ${formatDay(period_end)}`;
}

/** Net for each of the pay weeks up to the latest settled one, oldest first. A settlement counts in the week it ends. */
export function netByWeek(settlements, startsOn) {
  if (settlements.length === 0) return [];
  const byWeek = groupBy(settlements, ({ period_end }) => payWeekOf(period_end, startsOn).period_start);
  const latest = [...byWeek.keys()].sort().at(-1);
  return Array.from({ length: CHARTED_WEEKS }, (_, index) => {
    const week = payWeekOf(shiftDay(latest, 7 * (index + 1 - CHARTED_WEEKS)), startsOn);
    return { ...week, net: sumMoney((byWeek.get(week.period_start) ?? []).map(({ net }) => net)) };
  });
}
