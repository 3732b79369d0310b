import { useState } from 'react';
import { counted } from '#rules/counted';
import { formatMoney } from '#rules/money';
import { totalDue } from '#rules/settlementList';
import { tw } from '../../../styles/theme';
import { useAction } from '../../../utils/useAction';
import ButtonBar from '../../common/ButtonBar';
import Text from '../../common/Text';
import { confirmStep } from '../confirmStep';
import PaymentSheet from '../PaymentSheet';

/** A button for each step that some of the selection is ready for. */
export default function SelectionBar({ selection: { selected, readyFor, act } }) {
  const [payment, setPayment] = useState({ visible: false, settlements: [] });
  const [step, isBusy] = useAction(async (action) => {
    const chosen = readyFor(action);
    if (await confirmStep(action, chosen)) await act(action, chosen);
  });

  const stepButton = (action, verb) => ({ action, verb, disabled: isBusy, onPress: () => step(action) });
  const buttons = [
    stepButton('issue', 'Issue'),
    stepButton('approve', 'Approve'),
    { action: 'pay', verb: 'Pay', onPress: () => setPayment({ visible: true, settlements: readyFor('pay') }) },
  ]
    .filter(({ action }) => readyFor(action).length > 0)
    .map(({ verb, ...button }) => ({ ...button, title: `${verb} ${readyFor(button.action).length}` }));
  const status = buttons.length > 0 ? `${formatMoney(totalDue(selected))} due` : 'nothing more for you to do';

  return (
    <>
      <Text variant="small" color="muted" style={tw`text-center`}>
        {selected.length} selected · {status}
      </Text>
      {buttons.length > 0 && <ButtonBar buttons={buttons} />}
      <PaymentSheet
        visible={payment.visible}
        onClose={() => setPayment({ ...payment, visible: false })}
        amount={totalDue(payment.settlements)}
        payee={counted(new Set(payment.settlements.map(({ driver_id }) => driver_id)).size, 'driver')}
        detail="This records the payment. It sends no money."
        onPay={(details) => act('pay', payment.settlements, details)}
      />
    </>
  );
}
