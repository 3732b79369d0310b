import { useFirstItems } from '../../store/ledgerHooks';
import Card from '../common/Card';
import ItemRows from '../items/ItemRows';

const TITLE = 'Open claims';

export default function ClaimsCard({ driverId }) {
  const filters = { driver_id: driverId, status: 'claimed' };
  const { data } = useFirstItems(filters);
  if (!data?.items.length) return null;
  return (
    <Card title={TITLE} isFlush>
      <ItemRows page={data} title={TITLE} filters={filters} />
    </Card>
  );
}
