import { counted } from '#rules/counted';
import { formatCount } from '#rules/money';
import Card from '../common/Card';
import ValueLine from '../common/ValueLine';

const detailOf = ({ pieces, broker_ref }) =>
  [pieces !== null && counted(pieces, 'piece'), broker_ref && `Broker ref ${broker_ref}`].filter(Boolean).join(' · ');

const pounds = (weight) => `${formatCount(weight)} lb`;

export default function TripLoadsCard({ loads }) {
  if (loads.length === 0) return null;
  const weight = loads.reduce((sum, load) => sum + load.weight_lb, 0);
  return (
    <Card title="Loads">
      {loads.map((load) => (
        <ValueLine key={load.id} label={load.commodity} detail={detailOf(load)} value={pounds(load.weight_lb)} />
      ))}
      {loads.length > 1 && <ValueLine isTotal label="Total weight" value={pounds(weight)} />}
    </Card>
  );
}
