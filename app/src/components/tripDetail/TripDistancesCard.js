import { formatCount } from '#rules/money';
import Card from '../common/Card';
import ValueLine from '../common/ValueLine';

const miles = (count) => `${formatCount(count)} mi`;

export default function TripDistancesCard({ trip: { loaded_miles, empty_miles } }) {
  return (
    <Card title="Distances">
      <ValueLine label="Loaded" value={miles(loaded_miles)} />
      <ValueLine label="Empty" value={miles(empty_miles)} />
      <ValueLine isTotal label="Total distance" value={miles(loaded_miles + empty_miles)} />
    </Card>
  );
}
