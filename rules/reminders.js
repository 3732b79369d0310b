import { parseISO } from 'date-fns/parseISO';
import { dayOf, shiftDay } from './days.js';
import { groupBy } from './objects.js';

const REMINDER_OFFSETS = [30, 7, 0];

// iOS keeps this many pending notifications and drops the rest.
const MAX_PENDING = 64;
const LINES_SHOWN = 4;

// The soonest dates from yesterday on fill every pending place, and a date more than 30 later cannot displace them.
const DATES_IN_REACH = 2 + MAX_PENDING + Math.max(...REMINDER_OFFSETS);

/** 09:00 on a day by this device's clock, in milliseconds. */
const nineOn = (day) => parseISO(`${day}T09:00`).getTime();

const lineOf = ({ label, offset }) => `${label} expires ${offset === 0 ? 'today' : `in ${offset} days`}`;

function wordingOf(items) {
  const lines = items.slice(0, LINES_SHOWN).map(lineOf);
  if (items.length > LINES_SHOWN) lines.push(`and ${items.length - LINES_SHOWN} more`);
  return { title: items.length === 1 ? 'Renewal due' : `${items.length} renewals due`, body: lines.join('\n') };
}

/**
 * The notifications that should be pending: `{ day, at, title, body }`, one a day, soonest first.
 * `promised` gives the time at which each day's notification was last scheduled. A truck crosses time zones, so 09:00
 * can come twice in a day or be jumped over, and the promised time is what keeps each reminder to exactly once.
 */
export function planReminders(expirations, now, promised = {}) {
  const byDate = groupBy(expirations, (item) => item.due);
  const yesterday = shiftDay(dayOf(now), -1);
  const dates = [...byDate.keys()].filter((date) => date >= yesterday).sort();
  const due = dates.slice(0, DATES_IN_REACH).flatMap((expiry) =>
    REMINDER_OFFSETS.flatMap((offset) => {
      const day = shiftDay(expiry, -offset);
      return byDate.get(expiry).map(({ label }) => ({ label, offset, day }));
    }),
  );
  return [...groupBy(due, (item) => item.day)]
    .filter(([day]) => !(promised[day] <= now))
    .map(([day, items]) => ({ day, items, at: [nineOn(day), promised[day]].find((time) => time > now) }))
    .filter(({ at }) => at)
    .sort((left, right) => left.at - right.at)
    .slice(0, MAX_PENDING)
    .map(({ items, ...reminder }) => ({ ...reminder, ...wordingOf(items) }));
}
