import { formatDay } from '#rules/days';
import { CLAIM_LABELS, isCarried, itemDetail, itemLabel } from '#rules/items';
import { isOffice } from '#rules/roles';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import MoneySummary from '../../components/common/MoneySummary';
import Notice from '../../components/common/Notice';
import PendingScreen from '../../components/common/PendingScreen';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Text from '../../components/common/Text';
import FileLink from '../../components/files/FileLink';
import ClaimAnswerBar from '../../components/items/ClaimAnswerBar';
import { changeLedger } from '../../store/changeLedger';
import { useItem } from '../../store/ledgerHooks';
import { useMemberName, useRecord } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import { askToConfirm } from '../../utils/askToConfirm';
import { leaveIfStillOpen } from '../../utils/leaveIfStillOpen';
import { useAction } from '../../utils/useAction';

function standingOf(item) {
  if (item.status === 'claimed') return { tone: 'amber', text: 'Waiting for the office to answer.' };
  if (item.status === 'rejected') return { tone: 'red', text: ['Rejected.', item.rejection_note].join(' ').trim() };
  if (item.settlement_id) return { tone: 'green', text: 'In a settlement.' };
  if (isCarried(item))
    return { text: 'The next settlement must take this. To forgive it, the office adds an adjustment.' };
  return { text: 'Waiting for a settlement.' };
}

function ItemDetail({ item, navigation }) {
  const isInOffice = isOffice(useMember());
  const { data: trip } = useRecord('trips', item.trip_id);
  const isClaim = item.source === 'claim';
  const isOpen = !item.settlement_id && !isCarried(item);
  const removeTitle = isInOffice ? 'Delete' : 'Take back';
  const [remove, isRemoving] = useAction(async () => {
    const message = 'It will not be on any settlement.';
    const question = { title: `${removeTitle} this item?`, message, confirmLabel: removeTitle, isDestructive: true };
    if (!(await askToConfirm(question))) return;
    await changeLedger((api) => api.delete(`/items/${item.id}`));
    leaveIfStillOpen(navigation);
  });
  const edit = () => navigation.navigate('ItemEditor', { driverId: item.driver_id, id: item.id });
  const openSettlement = () => navigation.navigate('SettlementDetail', { id: item.settlement_id });
  return (
    <Screen
      title={isClaim ? CLAIM_LABELS[item.status] : itemLabel(item)}
      subtitle={useMemberName(item.driver_id)}
      action={isInOffice && isOpen && { icon: 'pencil', label: 'Edit item', onPress: edit }}
      footer={isInOffice && isOpen && isClaim && <ClaimAnswerBar claim={item} />}
    >
      <Scroller>
        <Card>
          <MoneySummary label={formatDay(item.date)} amount={item.amount} />
          {Boolean(itemDetail(item)) && <Text style={tw`text-center`}>{itemDetail(item)}</Text>}
          <Notice
            {...standingOf(item)}
            action={isInOffice && item.settlement_id && { title: 'Open it', onPress: openSettlement }}
          />
        </Card>
        {item.receipt_key && (
          <Card title="Receipt">
            <FileLink fileKey={item.receipt_key} title="Receipt" style={tw`h-56 w-full`} />
          </Card>
        )}
        {trip && (
          <Card isFlush>
            <Row
              icon="truck"
              title={`Trip ${trip.reference}`}
              onPress={() => navigation.navigate('TripDetail', { id: trip.id })}
              isLast
            />
          </Card>
        )}
        {isOpen && (isInOffice || item.status !== 'accepted') && (
          <Button variant="dangerLink" title={removeTitle} isBusy={isRemoving} onPress={remove} />
        )}
      </Scroller>
    </Screen>
  );
}

export default function ItemDetailScreen({ route, navigation }) {
  const { item, ...pending } = useItem(route.params.id);
  return item ? <ItemDetail item={item} navigation={navigation} /> : <PendingScreen title="Item" {...pending} />;
}
