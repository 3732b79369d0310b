const TYPED_TIME = /^(\d{1,2})(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i;

/** Reads a time of day as people type it ("8", "0830", "8:30", "2 pm") as `HH:mm`, or null. */
export function parseClockTime(text) {
  const [, typedHour, minutes = '00', half] = TYPED_TIME.exec(text.trim()) ?? [];
  const hour = Number(typedHour);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) return null;
  const hourOfDay = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
