import { useNavigation } from '@react-navigation/native';
import { formatDay } from '#rules/days';
import { CLAIM_LABELS, isDeduction, itemDetail, itemLabel } from '#rules/items';
import Row from '../common/Row';
import Amount from './Amount';
import { KIND_ICONS } from './kindIcons';

const CLAIM_TONES = { claimed: 'amber', rejected: 'grey' };

export default function ItemRow({ item, isLast }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={KIND_ICONS[item.kind]}
      tone={CLAIM_TONES[item.status] ?? (isDeduction(item) ? 'red' : 'green')}
      title={item.source === 'claim' ? CLAIM_LABELS[item.status] : itemLabel(item)}
      detail={[formatDay(item.date, 'MMM d'), itemDetail(item)].filter(Boolean).join(' · ')}
      trailing={<Amount amount={item.amount} isMuted={item.status !== 'accepted'} />}
      onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
      isLast={isLast}
    />
  );
}
