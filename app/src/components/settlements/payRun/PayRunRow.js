import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { counted } from '#rules/counted';
import { formatMoney } from '#rules/money';
import { STATUS_LABELS } from '#rules/settlementStatus';
import { softShadow, tw } from '../../../styles/theme';
import Pill from '../../common/Pill';
import Text from '../../common/Text';
import FlagPills from '../FlagPills';
import { netColor, STATUS_LOOKS } from '../settlementLooks';
import TickRow from '../TickRow';
import TotalsLine from '../TotalsLine';

function PayRunRow({ settlement, isTicked, onToggle, refusal, isWide }) {
  const navigation = useNavigation();
  const { id, number, status, driver_name, trips, flags, net } = settlement;
  const open = () => navigation.navigate('SettlementDetail', { id });
  return (
    <TickRow
      isTicked={isTicked}
      onToggle={() => onToggle(id)}
      action={{ icon: 'chevron-right', label: `Open settlement ${number}`, onPress: open, style: tw`self-center` }}
      style={[tw.style('rounded-xl border bg-white', isTicked ? 'border-brand' : 'border-white'), softShadow]}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
            <Text variant="strong" numberOfLines={1} style={tw`max-w-full`}>
              {driver_name}
            </Text>
            {!isWide && (
              <Text variant="strong" color={netColor(net)}>
                {formatMoney(net)}
              </Text>
            )}
          </View>
          <FlagPills flags={flags}>
            <Pill text={STATUS_LABELS[status]} {...STATUS_LOOKS[status]} />
            <Text variant="caption" style={tw`p-1`}>
              No. {number} · {counted(trips.length, 'trip')}
            </Text>
          </FlagPills>
        </View>
        {isWide && <TotalsLine totals={settlement} isInColumns />}
      </View>
      {Boolean(refusal) && (
        <Text variant="small" color="red" role="alert" style={tw`pt-1`}>
          {refusal}
        </Text>
      )}
    </TickRow>
  );
}

export default memo(PayRunRow);
