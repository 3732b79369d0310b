import { counted } from './counted.js';
import { detentionHours } from './detention.js';
import {
  divideMoney,
  formatCount,
  formatMoney,
  formatPercent,
  formatRate,
  isPositive,
  multiplyMoney,
  percentOf,
  roundMoney,
  sumMoney,
} from './money.js';
import { isDockStop } from './stops.js';
import { formatInZone } from './zones.js';

const UNPAID_DOCK_STOPS = 2;

export const EXTRA_LABELS = {
  empty_miles: 'Empty miles',
  fuel_surcharge: 'Fuel surcharge',
  stop_pay: 'Stop pay',
  detention: 'Detention',
};

const timesMiles = (miles, rate) => `${formatCount(miles)} mi × ${formatRate(rate)}`;

function tripEarnings({ rate_type, rate, loaded_miles, line_haul }) {
  if (rate_type === 'flat') return roundMoney(rate);
  if (rate_type === 'per_mile') return multiplyMoney(rate, loaded_miles);
  if (rate_type === 'percent') return percentOf(rate, line_haul);
  return '0.00';
}

/** How the earnings come about: "473 mi × $0.76", "25% of $2,400.00". */
export function earningsArithmetic({ rate_type, rate, loaded_miles, line_haul }) {
  if (rate_type === 'per_mile') return timesMiles(loaded_miles, rate);
  if (rate_type === 'percent') return `${formatPercent(rate)} of ${formatMoney(line_haul)}`;
  return rate_type === 'flat' ? 'Flat rate' : 'No rate yet';
}

/** A driver's base pay in a few words: "$0.575 a mile". */
export function describeTerms(terms) {
  if (!terms) return 'No pay terms';
  if (terms.rate_type === 'percent') return `${formatPercent(terms.rate)} of the line haul`;
  return `${formatRate(terms.rate)} a ${terms.rate_type === 'flat' ? 'trip' : 'mile'}`;
}

function extra(kind, quantity, rate, describe, details) {
  const amount = multiplyMoney(rate ?? 0, quantity);
  if (!isPositive(amount)) return [];
  return [{ kind, quantity: String(quantity), rate, amount, arithmetic: describe(quantity, rate), ...details }];
}

function detentionAt(trip, stop) {
  const describe = (hours, rate) => {
    const [timeIn, timeOut] = [stop.arrived_at, stop.departed_at].map((at) =>
      formatInZone(at, stop.time_zone, 'HH:mm'),
    );
    return `${hours} h × ${formatRate(rate).replace(/\.00$/, '')}, in ${timeIn}, out ${timeOut}`;
  };
  return extra('detention', detentionHours(trip, stop), trip.detention_rate, describe, { stop_id: stop.id });
}

function tripExtras(trip) {
  const dockStops = trip.stops.filter(isDockStop);
  const timesStops = (count, rate) => `${counted(count, 'extra stop')} × ${formatRate(rate)}`;
  return [
    ...extra('empty_miles', trip.empty_miles, trip.empty_rate, timesMiles),
    ...extra('fuel_surcharge', trip.loaded_miles, trip.surcharge_rate, timesMiles),
    ...extra('stop_pay', dockStops.length - UNPAID_DOCK_STOPS, trip.stop_rate, timesStops),
    ...dockStops.flatMap((stop) => detentionAt(trip, stop)),
  ];
}

export function tripPay(trip) {
  const earnings = tripEarnings(trip);
  const extras = tripExtras(trip);
  return { earnings, extras, total_pay: sumMoney([earnings, ...extras.map(({ amount }) => amount)]) };
}

/** Earnings over all miles driven, or "—" when there are none. */
export function formatRatePerMile({ earnings, loaded_miles, empty_miles }) {
  const miles = loaded_miles + empty_miles;
  return miles === 0 ? '—' : formatMoney(divideMoney(earnings, miles));
}
