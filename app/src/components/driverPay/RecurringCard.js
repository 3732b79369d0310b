import { useNavigation } from '@react-navigation/native';
import { itemLabel } from '#rules/items';
import { describeRecurring, nextInstallment } from '#rules/recurring';
import { useRecurringItems } from '../../store/ledgerHooks';
import Card from '../common/Card';
import Row from '../common/Row';
import CardNote from '../items/CardNote';
import { KIND_ICONS } from '../items/kindIcons';
import MoneyRow from '../items/MoneyRow';

export default function RecurringCard({ driverId, canEdit, canAdd }) {
  const navigation = useNavigation();
  const query = useRecurringItems(driverId);
  const open = (id) => navigation.navigate('RecurringEditor', { driverId, id });
  return (
    <Card title="Recurring" isFlush>
      {query.data?.items.map((rule) => (
        <MoneyRow
          key={rule.id}
          icon={KIND_ICONS[rule.kind]}
          tone={nextInstallment(rule) ? 'blue' : 'grey'}
          title={rule.memo ?? itemLabel(rule)}
          detail={describeRecurring(rule)}
          amount={rule.amount}
          color={nextInstallment(rule) ? undefined : 'muted'}
          onPress={canEdit ? () => open(rule.id) : undefined}
        />
      ))}
      {!query.data?.items.length && (
        <CardNote query={query}>No weekly or monthly items, such as insurance or escrow.</CardNote>
      )}
      {canAdd && <Row icon="plus" title="Add a recurring item" onPress={() => open()} isLast />}
    </Card>
  );
}
