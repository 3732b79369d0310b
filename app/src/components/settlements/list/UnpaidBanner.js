import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatMoney, negateMoney, sumMoney } from '#rules/money';
import { BALANCE_TOPICS } from '../../../store/ledgerHooks';
import { useServerData } from '../../../store/serverHooks';
import { tw } from '../../../styles/theme';
import GreenBanner from '../../common/GreenBanner';
import Icon from '../../common/Icon';
import Text from '../../common/Text';

/** What a driver has earned and not yet been paid, and what it is made of. It needs a connection. */
export default function UnpaidBanner({ driverId, isOnlyIfOwed }) {
  const navigation = useNavigation();
  const { data, error } = useServerData(`/members/${driverId}/balances`, { topics: BALANCE_TOPICS });
  if ((error && !data) || (isOnlyIfOwed && (!data || data.unpaid.total === '0.00'))) return null;
  const { unpaid } = data ?? {};
  const parts = {
    Issued: unpaid?.in_settlements,
    'Not yet issued': unpaid && sumMoney([unpaid.trips, unpaid.credits]),
    'To deduct': unpaid && negateMoney(unpaid.charges),
  };
  const shown = (amount) => (amount ? formatMoney(amount) : '…');
  return (
    <GreenBanner style={tw`gap-2`} onPress={() => navigation.navigate('DriverPay', { id: driverId })}>
      <View style={tw`flex-row items-center`}>
        <View style={tw`flex-1`}>
          <Text variant="small" color="white">
            Earned, not yet paid
          </Text>
          <Text variant="hero" color="white">
            {shown(unpaid?.total)}
          </Text>
        </View>
        <Icon name="chevron-right" color="white" />
      </View>
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-1`}>
        {Object.entries(parts).map(([label, amount]) => (
          <View key={label} style={tw`grow`}>
            <Text variant="caption" color="white">
              {label}
            </Text>
            <Text variant="label" color="white">
              {shown(amount)}
            </Text>
          </View>
        ))}
      </View>
    </GreenBanner>
  );
}
