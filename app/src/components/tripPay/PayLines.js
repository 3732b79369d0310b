import { formatMoney } from '#rules/money';
import { earningsArithmetic, EXTRA_LABELS, formatRatePerMile } from '#rules/tripPay';
import ValueLine from '../common/ValueLine';

/** A trip's pay, line by line with its arithmetic. */
export default function PayLines({ trip }) {
  const placeOf = ({ stop_id }) => (stop_id ? ` at ${trip.stops.find(({ id }) => id === stop_id).address}` : '');
  return (
    <>
      <ValueLine label="Earnings" detail={earningsArithmetic(trip)} value={formatMoney(trip.earnings)} />
      {trip.extras.map((extra) => (
        <ValueLine
          key={extra.stop_id ?? extra.kind}
          label={EXTRA_LABELS[extra.kind] + placeOf(extra)}
          detail={extra.arithmetic}
          value={formatMoney(extra.amount)}
        />
      ))}
      <ValueLine isTotal label="Total pay" value={formatMoney(trip.total_pay)} color="action" />
      <ValueLine label="Rate per mile" detail="Earnings over loaded and empty miles" value={formatRatePerMile(trip)} />
    </>
  );
}
