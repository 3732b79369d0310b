import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { itemDetail, itemLabel } from '#rules/items';
import { formatMoney } from '#rules/money';
import { TRIP_PAY_LABEL } from '#rules/settlementBreakdown';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import MoneyLine from './MoneyLine';

const datesOf = ({ picked_up_on, delivered_on }) =>
  [...new Set([picked_up_on, delivered_on])].map((day) => formatDay(day, 'MMM d')).join(' – ');

/** A settlement's trip: its route and dates, then how each part of its pay comes about. `markOf(id)` marks a part. */
export default function TripFigures({ trip, isLeftOut, markOf, hasChevron }) {
  const parts = [
    { id: trip.id, label: TRIP_PAY_LABEL, detail: trip.arithmetic, amount: trip.earnings },
    ...trip.extras.map((extra) => ({ ...extra, label: itemLabel(extra), detail: itemDetail(extra) })),
  ];
  return (
    <View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <View style={tw`max-w-full flex-row items-center`}>
          <Text variant="strong" numberOfLines={2} style={tw`min-w-0 shrink`}>
            {trip.reference}
          </Text>
          {hasChevron && <Icon name="chevron-right" size={20} />}
        </View>
        <Text variant="strong" color={isLeftOut ? 'hint' : 'action'} style={isLeftOut && tw`line-through`}>
          {formatMoney(trip.total_pay)}
        </Text>
      </View>
      <Text variant="small" numberOfLines={3}>
        {trip.origin} → {trip.destination}
      </Text>
      <Text variant="caption">{datesOf(trip)}</Text>
      {!isLeftOut && (
        <View style={tw`mt-2 gap-1 rounded-lg bg-page px-3 py-2`}>
          {parts.map(({ id, label, detail, amount }) => (
            <MoneyLine key={id} label={label} detail={detail} amount={amount} mark={markOf?.(id)} />
          ))}
        </View>
      )}
    </View>
  );
}
