import { parseClockTime } from '../clockTime.js';
import { pick } from '../objects.js';
import { day } from '../schemas/fields.js';
import { STOP_LABELS } from '../stops.js';
import { fromWallTime, toWallTime } from '../zones.js';

// A stop as the editor holds it. `appt_from` and `appt_to` are typed times of day, on `from_day` and `to_day`.
// `known` is the saved stop or recent place that it came from, and `time_zone` is a zone chosen by hand.

const PLACE_FIELDS = ['lat', 'lng', 'time_zone'];
const TIME_HINT = 'Enter a time like 0800 or 14:30.';

export const knownPlace = (stop) => pick(stop, ['address', ...PLACE_FIELDS]);

export const blankStopValues = (type, from_day) => ({
  type,
  address: '',
  known: null,
  time_zone: null,
  from_day,
  appt_from: '',
  to_day: null,
  appt_to: '',
  notes: '',
});

export function stopValuesOf(stop) {
  const [from_day, opens] = toWallTime(stop.appt_from, stop.time_zone).split('T');
  const [to_day, closes] = toWallTime(stop.appt_to, stop.time_zone).split('T');
  return {
    ...blankStopValues(stop.type, from_day),
    address: stop.address,
    known: { ...knownPlace(stop), ...pick(stop, ['id', 'appt_from', 'appt_to']) },
    appt_from: opens,
    to_day: to_day === from_day ? null : to_day,
    appt_to: stop.appt_to === stop.appt_from ? '' : closes,
    notes: stop.notes ?? '',
  };
}

const isAtKnownPlace = ({ known, address }) => known?.address === address.trim();

/** Where a stop is: `lat`, `lng` and `time_zone`, each null if unknown. `gazetteer` is null until it has loaded. */
export function placeOfStop(values, gazetteer) {
  const found = isAtKnownPlace(values) ? values.known : gazetteer?.resolve(values.address);
  return {
    label: found?.label,
    lat: found?.lat ?? null,
    lng: found?.lng ?? null,
    time_zone: values.time_zone ?? found?.time_zone ?? null,
  };
}

function instantOf(typedDay, typedTime, zone, saved) {
  const time = parseClockTime(typedTime);
  if (!time || !day.safeParse(typedDay).success) return null;
  const wallTime = `${typedDay}T${time}`;
  // An untouched time keeps its seconds, and its side of an hour that a clock change repeats.
  return saved && toWallTime(saved, zone) === wallTime ? saved : fromWallTime(wallTime, zone);
}

/** The stop that the values stand for. A time that cannot be read is null. */
export function readStop(values, gazetteer) {
  const { type, address, notes, known, from_day, to_day } = values;
  const place = pick(placeOfStop(values, gazetteer), PLACE_FIELDS);
  const closes = values.appt_to.trim() || values.appt_from;
  return {
    id: known?.id,
    type,
    address,
    notes,
    ...place,
    appt_from: instantOf(from_day, values.appt_from, place.time_zone, known?.appt_from),
    appt_to: instantOf(to_day ?? from_day, closes, place.time_zone, known?.appt_to),
  };
}

/** Messages by field, for what the trip's schema cannot see or would word for a programmer. */
export function stopFaults(values, stop) {
  const hasAddress = values.address.trim() !== '';
  const dayFault = (typed) => day.safeParse(typed).error && 'Choose a day.';
  // A stop that a program saved without a zone may stay so.
  const needsZone = hasAddress && !stop.time_zone && !(values.known?.id && isAtKnownPlace(values));
  return {
    address: !hasAddress && `Enter the ${STOP_LABELS[values.type].toLowerCase()} stop's city, ZIP or address.`,
    time_zone: needsZone && 'Choose the time zone of this place.',
    from_day: dayFault(values.from_day),
    to_day: values.to_day && dayFault(values.to_day),
    appt_from: !parseClockTime(values.appt_from) && TIME_HINT,
    appt_to: values.appt_to.trim() && !parseClockTime(values.appt_to) && TIME_HINT,
  };
}
