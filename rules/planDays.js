import { shiftDay } from './days.js';
import { dayInZone, earlier, fromWallTime, later, minutesBetween } from './zones.js';

const midnight = (day, zone) => fromWallTime(`${day}T00:00`, zone);

/**
 * A plan's segments cut at midnight in one zone, as a duty log is: `{ day, minutes, driving_minutes, parts }`.
 * A part is its segment, with the `offset` and `length` in minutes of its share of the day.
 * A day has 23 or 25 hours when the clocks change.
 * Days that lie wholly inside one wait are left out.
 */
export function planDays(segments, zone) {
  const days = new Map();
  const bounds = new Map();
  for (const { kind, start, end } of segments) {
    for (const day of new Set([dayInZone(start, zone), dayInZone(end, zone)])) {
      if (!bounds.has(day)) bounds.set(day, [midnight(day, zone), midnight(shiftDay(day, 1), zone)]);
      const [opens, closes] = bounds.get(day);
      const from = later(start, opens);
      const length = minutesBetween(from, earlier(end, closes));
      if (length <= 0) continue;
      if (!days.has(day)) days.set(day, { day, minutes: minutesBetween(opens, closes), driving_minutes: 0, parts: [] });
      days.get(day).parts.push({ kind, start, end, offset: minutesBetween(opens, from), length });
      if (kind === 'drive') days.get(day).driving_minutes += length;
    }
  }
  return [...days.values()];
}
