import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { formatMoney, isNegative, negateMoney } from '#rules/money';
import { formatPeriod } from '#rules/payWeek';
import { STATUS_LABELS } from '#rules/settlementStatus';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import MoneySummary from '../../common/MoneySummary';
import StepDiscs from '../../common/StepDiscs';
import Text from '../../common/Text';
import StatusBand from '../StatusBand';

const STEPS = Object.entries({ draft: 'pencil', issued: 'send', approved: 'thumb-up', paid: 'cash' }).map(
  ([status, icon]) => ({ label: STATUS_LABELS[status], icon }),
);

const PROGRESS = {
  draft: { step: 0, words: 'Not issued yet, and still open to change' },
  issued: { step: 1, words: 'Waiting for approval' },
  disputed: { step: 1, words: 'Waiting for an answer to the dispute' },
  approved: { step: 2, words: 'Waiting for payment' },
  paid: { step: STEPS.length },
};

const paymentOf = ({ paid_on, reference }) => [`Paid ${formatDay(paid_on)}`, reference].filter(Boolean).join(' · ');

function arithmeticOf({ gross, deductions, net }) {
  const sum = `${formatMoney(gross)} gross − ${formatMoney(deductions)} deductions`;
  if (!isNegative(net)) return sum;
  return `${sum}\nNothing is due. ${formatMoney(negateMoney(net))} carries to the next settlement.`;
}

export default function NetCard({ settlement, style }) {
  const { status, net, revision } = settlement;
  const { step, words = paymentOf(settlement) } = PROGRESS[status];
  return (
    <Card isFlush role="group" aria-label="Net pay" style={style}>
      <StatusBand status={status} aside={formatPeriod(settlement)} />
      <View style={tw`grow justify-center gap-3 p-4`}>
        <MoneySummary label="Net pay" amount={net} detail={arithmeticOf(settlement)} />
        <StepDiscs steps={STEPS} current={step} />
        <Text variant="small" color="muted" style={tw`text-center`}>
          {revision > 1 ? `Revision ${revision} · ${words}` : words}
        </Text>
      </View>
    </Card>
  );
}
