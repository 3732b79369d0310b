import { formatMoney } from '#rules/money';
import Card from '../../common/Card';
import Text from '../../common/Text';
import { lineColor } from '../settlementLooks';

export default function SubtotalCard({ subtotal, ...card }) {
  const aside = (
    <Text variant="heading" color={lineColor(subtotal)}>
      {formatMoney(subtotal)}
    </Text>
  );
  return <Card isFlush aside={aside} {...card} />;
}
