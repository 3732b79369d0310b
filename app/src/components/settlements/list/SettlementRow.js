import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { counted } from '#rules/counted';
import { formatMoney } from '#rules/money';
import { formatPeriod } from '#rules/payWeek';
import { STATUS_LABELS } from '#rules/settlementStatus';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import Text from '../../common/Text';
import FlagPills from '../FlagPills';
import StatusBand from '../StatusBand';
import TotalsLine from '../TotalsLine';

function SettlementRow({ settlement, hasDriver, isWide }) {
  const navigation = useNavigation();
  const { id, number, status, driver_name, trips, flags, net } = settlement;
  const period = formatPeriod(settlement);
  const name = `Settlement ${number}`;
  const tripCount = counted(trips.length, 'trip');
  return (
    <Card
      isFlush
      label={[name, driver_name, period, STATUS_LABELS[status], `net ${formatMoney(net)}`].join(', ')}
      onPress={() => navigation.navigate('SettlementDetail', { id })}
    >
      <StatusBand status={status} aside={period} />
      <View style={tw.style('gap-2 px-4 py-3', isWide && 'flex-row items-center gap-6')}>
        <View style={isWide && tw`flex-1`}>
          <View style={!isWide && tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
            <Text variant="strong" numberOfLines={1} style={tw`max-w-full`}>
              {hasDriver ? driver_name : name}
            </Text>
            <Text variant="caption">{hasDriver ? `No. ${number} · ${tripCount}` : tripCount}</Text>
          </View>
          <FlagPills flags={flags} />
        </View>
        <TotalsLine totals={settlement} isInColumns={isWide} style={!isWide && tw`border-t border-line pt-2`} />
      </View>
    </Card>
  );
}

export default memo(SettlementRow);
