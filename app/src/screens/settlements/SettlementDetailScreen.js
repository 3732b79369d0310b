import { isOffice } from '#rules/roles';
import { isFinal } from '#rules/settlementStatus';
import AfterPaint from '../../components/common/AfterPaint';
import ButtonBar from '../../components/common/ButtonBar';
import Notice from '../../components/common/Notice';
import PendingScreen from '../../components/common/PendingScreen';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import DisputeSheet from '../../components/settlements/detail/DisputeSheet';
import ReplySheet from '../../components/settlements/detail/ReplySheet';
import SettlementBody from '../../components/settlements/detail/SettlementBody';
import { useSettlementActions } from '../../components/settlements/detail/useSettlementActions';
import PaymentSheet from '../../components/settlements/PaymentSheet';
import { useRecord } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';

const OTHERS_WORK = 'Only an admin, or whoever drafted it, can change this settlement.';

function LoadedSettlement({ settlement }) {
  const { number, status, driver_name, amount_due } = settlement;
  const { buttons, remove, pay, sheetProps } = useSettlementActions(settlement);
  const isOthersWork = isOffice(useMember()) && !isFinal(settlement);
  const payDetail =
    status === 'draft' || status === 'issued'
      ? 'This approves it too. Nothing can be changed afterwards.'
      : 'This records the payment. It sends no money.';
  return (
    <Screen
      title={`Settlement ${number}`}
      subtitle={driver_name}
      action={remove && { icon: 'delete-outline', tone: 'red', label: 'Delete draft', onPress: remove }}
      footer={buttons.length > 0 ? <ButtonBar buttons={buttons} /> : isOthersWork && <Notice text={OTHERS_WORK} />}
    >
      <Scroller canRefresh>
        <SettlementBody settlement={settlement} />
      </Scroller>
      <AfterPaint>
        <DisputeSheet {...sheetProps('dispute')} settlement={settlement} />
        <ReplySheet {...sheetProps('reply')} settlement={settlement} />
        <PaymentSheet {...sheetProps('pay')} amount={amount_due} payee={driver_name} detail={payDetail} onPay={pay} />
      </AfterPaint>
    </Screen>
  );
}

export default function SettlementDetailScreen({ route }) {
  const { data, ...pending } = useRecord('settlements', route.params.id);
  if (data) return <LoadedSettlement key={data.id} settlement={data} />;
  return <PendingScreen title="Settlement" {...pending} />;
}
