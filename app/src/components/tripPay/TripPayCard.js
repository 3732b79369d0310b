import Card from '../common/Card';
import Pill from '../common/Pill';
import Text from '../common/Text';
import PayLines from './PayLines';
import ProfitLines from './ProfitLines';
import SettlementLink from './SettlementLink';

/** A trip's pay, with its profit for an admin. */
export default function TripPayCard({ trip }) {
  return (
    <Card title="Pay" aside={trip.settlement_id && <Pill icon="lock-outline" text="In a settlement" />}>
      {trip.status === 'cancelled' && (
        <Text variant="small" color="muted">
          A cancelled trip is not settled. This is what it would have paid.
        </Text>
      )}
      {trip.rate === null ? (
        <Text variant="small" color="muted">
          No rate yet. The pay terms of its driver apply once it is assigned.
        </Text>
      ) : (
        <>
          <PayLines trip={trip} />
          <ProfitLines trip={trip} />
        </>
      )}
      <SettlementLink trip={trip} />
    </Card>
  );
}
