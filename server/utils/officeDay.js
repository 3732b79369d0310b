import { dayInZone } from '#rules/zones';

/**
 * The server's "today", whatever zone it runs in. Pacific time is never ahead of an office in the 48 states, and is a
 * day behind one only in the small hours.
 */
export const officeDay = (instant) => dayInZone(instant, 'America/Los_Angeles');
