import { formatMoney } from '#rules/money';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import ValueLine from '../common/ValueLine';
import { chargeCount } from './chargeCount';

/** A card, tag, name or truck whose charges have no driver. */
export default function UnmatchedCard({ label, share: { count, amount, reason }, onAssign }) {
  return (
    <Card style={tw`gap-2`}>
      <ValueLine label={label} detail={chargeCount(count)} value={formatMoney(amount)} />
      <Notice tone="amber" text={reason} />
      <Button
        variant="secondary"
        icon="account-arrow-left"
        title="Assign a driver"
        label={`Assign ${label}`}
        onPress={onAssign}
      />
    </Card>
  );
}
