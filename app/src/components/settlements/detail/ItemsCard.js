import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { isDeduction, itemDetail } from '#rules/items';
import { formatMoney } from '#rules/money';
import { tw } from '../../../styles/theme';
import IconDisc from '../../common/IconDisc';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import { KIND_ICONS } from '../../items/kindIcons';
import MoneyLine from '../MoneyLine';
import { lineColor } from '../settlementLooks';
import ShowMore from '../ShowMore';
import SubtotalCard from './SubtotalCard';

function linkOf({ receipt_key, trip_id }, trips) {
  if (receipt_key) return { name: 'Receipt', to: ['FileViewer', { fileKey: receipt_key, title: 'Receipt' }] };
  if (!trip_id) return null;
  const reference = trips.find(({ id }) => id === trip_id)?.reference ?? '';
  return { name: `Trip ${reference}`.trim(), to: ['TripDetail', { id: trip_id }] };
}

/** The only line of its kind leaves its amount to the subtotal above it. */
function ItemLine({ item, link, mark, isAlone }) {
  const navigation = useNavigation();
  const day = formatDay(item.date, 'MMM d');
  const about = itemDetail(item);
  const detail = (about || link) && (
    <>
      {about && day}
      {about && link && ' · '}
      {link && (
        <Text variant="caption" color="action" style={tw`underline`}>
          {link.name}
        </Text>
      )}
    </>
  );
  const line = <MoneyLine label={about || day} detail={detail} amount={isAlone ? null : item.amount} mark={mark} />;
  if (!link) return <View style={tw`py-1`}>{line}</View>;
  return (
    <Touchable onPress={() => navigation.navigate(...link.to)} style={tw`min-h-12 justify-center py-1`}>
      {line}
    </Touchable>
  );
}

/** One section of the breakdown, with a subtotal for each kind. A line opens its receipt, or else its trip. */
export default function ItemsCard({ section, trips, markOf }) {
  return (
    <SubtotalCard title={section.label} subtotal={section.subtotal}>
      {section.groups.map(({ kind, label, items, subtotal }, index) => (
        <View key={kind} style={tw.style('px-4 py-3', index > 0 && 'border-t border-line')}>
          <View style={tw`flex-row items-center gap-2`}>
            <IconDisc icon={KIND_ICONS[kind]} tone={isDeduction(items[0]) ? 'red' : 'green'} size={28} />
            <Text variant="strong" style={tw`flex-1`}>
              {label}
            </Text>
            <Text variant="strong" color={lineColor(subtotal)}>
              {formatMoney(subtotal)}
            </Text>
          </View>
          <View style={tw`pl-9`}>
            <ShowMore records={items} first={10}>
              {(item) => (
                <ItemLine
                  key={item.id}
                  item={item}
                  link={linkOf(item, trips)}
                  mark={markOf(item.id)}
                  isAlone={items.length === 1}
                />
              )}
            </ShowMore>
          </View>
        </View>
      ))}
    </SubtotalCard>
  );
}
