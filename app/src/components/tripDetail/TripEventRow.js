import { format } from 'date-fns/format';
import { PAY_TERM_FIELDS } from '#rules/payTerms';
import { TAP_FIELDS, TAP_LABELS } from '#rules/tracking';
import { formatInZone } from '#rules/zones';
import { useMemberName } from '../../store/recordHooks';
import Row from '../common/Row';

const FIELD_NAMES = {
  ...Object.fromEntries([...PAY_TERM_FIELDS, 'line_haul'].map((field) => [field, 'pay'])),
  reference: 'reference',
  driver_id: 'driver',
  truck_id: 'truck',
  trailer_id: 'trailer',
  loaded_miles: 'miles',
  empty_miles: 'miles',
  hours_left: 'hours left',
  stops: 'stops',
  loads: 'loads',
};

const ICONS = {
  create: 'plus',
  edit: 'pencil-outline',
  cancel: 'cancel',
  arrive: 'map-marker-check',
  depart: 'truck-fast',
  undo: 'undo',
  correct: 'clock-edit-outline',
};

function describeStopEvent(action, { stop_id, from, to }, trip) {
  const stop = trip.stops.find(({ id }) => id === stop_id);
  const time = (instant) => formatInZone(instant, stop?.time_zone);
  const changes = Object.entries(TAP_FIELDS)
    .filter(([, field]) => from[field] !== to[field])
    .map(([tap, field]) => `${TAP_LABELS[tap]} ${[from[field], to[field]].filter(Boolean).map(time).join(' → ')}`);
  const heading = { undo: 'Tap undone at ', correct: 'Time corrected at ' }[action] ?? '';
  return { title: `${heading}${stop?.address ?? 'a stop since removed'}`, lines: changes };
}

function describe({ action, details }, trip, driverName) {
  if (details.stop_id) return describeStopEvent(action, details, trip);
  if (action !== 'edit') return { title: action === 'create' ? 'Trip created' : 'Trip cancelled', lines: [] };
  const names = [...new Set(details.fields.map((field) => FIELD_NAMES[field]).filter(Boolean))];
  const assignment = driverName ? `Assigned to ${driverName}` : 'Left unassigned';
  return { title: `Changed ${names.join(', ') || 'the trip'}`, lines: names.includes('driver') ? [assignment] : [] };
}

export default function TripEventRow({ event, trip, isLast }) {
  const author = useMemberName(event.member_id) ?? 'A former member';
  const { title, lines } = describe(event, trip, useMemberName(event.details.driver_id));
  const signature = `${author}, ${format(event.recorded_at, 'MMM d, HH:mm')} your time`;
  return <Row icon={ICONS[event.action]} title={title} detail={[...lines, signature].join('\n')} isLast={isLast} />;
}
