import Card from '../common/Card';
import ValueLine from '../common/ValueLine';
import { formatMiles, totalMiles } from '../trips/tripWords';

export default function TripDistancesCard({ trip }) {
  return (
    <Card title="Distances">
      <ValueLine label="Loaded" value={formatMiles(trip.loaded_miles)} />
      <ValueLine label="Empty" value={formatMiles(trip.empty_miles)} />
      <ValueLine isTotal label="Total distance" value={totalMiles(trip)} />
    </Card>
  );
}
