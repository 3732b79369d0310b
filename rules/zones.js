import moment from 'moment-timezone';

// An instant is an ISO string in UTC. A wall time is `YYYY-MM-DDTHH:mm` as a clock in some zone shows it.
// The zone tables come with moment-timezone because the ones behind Hermes's Intl have known faults.

export const MINUTE_MS = 60_000;

export const US_ZONES = [
  { zone: 'America/New_York', label: 'Eastern' },
  { zone: 'America/Chicago', label: 'Central' },
  { zone: 'America/Denver', label: 'Mountain' },
  { zone: 'America/Phoenix', label: 'Arizona' },
  { zone: 'America/Los_Angeles', label: 'Pacific' },
  { zone: 'America/Anchorage', label: 'Alaska' },
  { zone: 'Pacific/Honolulu', label: 'Hawaii' },
];

export const isKnownZone = (zone) => moment.tz.zone(zone) !== null;
export const toInstant = (time) => new Date(time).toISOString();
export const minutesBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
export const addMinutes = (instant, minutes) => toInstant(Date.parse(instant) + minutes * MINUTE_MS);
export const earlier = (left, right) => (left < right ? left : right);
export const later = (left, right) => (left > right ? left : right);

/** Formats with moment's tokens (`z` names the zone). A stop whose zone nobody has given shows as UTC. */
export const formatInZone = (instant, zone, pattern = 'ddd MMM D, HH:mm z') =>
  moment.tz(Date.parse(instant), zone ?? 'UTC').format(pattern);

export const dayInZone = (instant, zone) => formatInZone(instant, zone, 'YYYY-MM-DD');
export const toWallTime = (instant, zone) => formatInZone(instant, zone, 'YYYY-MM-DD[T]HH:mm');

/** A wall time that a clock change skips moves forward; one that it repeats is the first of the two. */
export const fromWallTime = (wallTime, zone) => moment.tz(wallTime, zone ?? 'UTC').toISOString();
