import { useNavigation } from '@react-navigation/native';
import { formatDay } from '#rules/days';
import { CLAIM_LABELS, isDeduction, itemDetail, itemLabel } from '#rules/items';
import { useMemberName } from '../../store/recordHooks';
import { KIND_ICONS } from './kindIcons';
import MoneyRow from './MoneyRow';

const CLAIM_TONES = { claimed: 'amber', rejected: 'grey' };

export default function ItemRow({ item, hasDriver, isLast }) {
  const navigation = useNavigation();
  const driverName = useMemberName(item.driver_id);
  return (
    <MoneyRow
      icon={KIND_ICONS[item.kind]}
      tone={CLAIM_TONES[item.status] ?? (isDeduction(item) ? 'red' : 'green')}
      title={item.source === 'claim' ? CLAIM_LABELS[item.status] : itemLabel(item)}
      detail={[hasDriver && driverName, formatDay(item.date, 'MMM d'), itemDetail(item)].filter(Boolean).join(' · ')}
      amount={item.amount}
      color={item.status === 'accepted' ? undefined : 'muted'}
      onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
      isLast={isLast}
    />
  );
}
