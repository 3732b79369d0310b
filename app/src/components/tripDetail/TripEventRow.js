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

const STOP_EVENT_TITLES = { ...TAP_LABELS, undo: 'Tap undone', correct: 'Time corrected' };

function describeStopEvent({ action, details: { from, to } }, stop) {
  const time = (instant) => formatInZone(instant, stop?.time_zone);
  const changes = Object.entries(TAP_FIELDS)
    .filter(([, field]) => from[field] !== to[field])
    .map(([tap, field]) => {
      const times = [from[field], to[field]].filter(Boolean).map(time).join(' → ');
      return tap === action ? times : `${TAP_LABELS[tap]} ${times}`;
    });
  return { title: `${STOP_EVENT_TITLES[action]} · ${stop?.address ?? 'a stop since removed'}`, lines: changes };
}

function describeTripEvent({ action, details }, driverName) {
  if (action !== 'edit') return { title: action === 'create' ? 'Trip created' : 'Trip cancelled', lines: [] };
  const names = [...new Set(details.fields.map((field) => FIELD_NAMES[field]).filter(Boolean))];
  const assignment = driverName ? `Assigned to ${driverName}` : 'Left unassigned';
  return { title: `Changed ${names.join(', ') || 'the trip'}`, lines: names.includes('driver') ? [assignment] : [] };
}

export default function TripEventRow({ event, trip, isLast }) {
  const { stop_id, driver_id } = event.details;
  const author = useMemberName(event.member_id) ?? 'a former member';
  const driverName = useMemberName(driver_id);
  const stop = trip.stops.find(({ id }) => id === stop_id);
  const { title, lines } = stop_id ? describeStopEvent(event, stop) : describeTripEvent(event, driverName);
  const savedAt = formatInZone(event.recorded_at, (stop ?? trip.stops[0]).time_zone, 'MMM D, HH:mm z');
  const detail = [...lines, `Saved by ${author}, ${savedAt}`].join('\n');
  return <Row icon={ICONS[event.action]} title={title} detail={detail} isLast={isLast} />;
}
