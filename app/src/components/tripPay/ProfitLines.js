import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatMoney, formatRate, isNegative, isPositive, negateMoney } from '#rules/money';
import { isAdmin, isOwnerOperator } from '#rules/roles';
import { hasRunningCosts, tripProfit } from '#rules/tripProfit';
import { useCachedRecord } from '../../store/recordHooks';
import { useCompany, useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Notice from '../common/Notice';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';
import { formatMiles } from '../trips/tripWords';

function NoCosts() {
  const navigation = useNavigation();
  const action = { title: 'Set up', onPress: () => navigation.navigate('Company') };
  return <Notice text="To see profit and the break-even rate, add your mpg and fuel price." action={action} />;
}

function Cost({ amount, ...line }) {
  return isPositive(amount) && <ValueLine {...line} value={formatMoney(negateMoney(amount))} />;
}

/** What a trip leaves the company. Only an admin sees it. */
export default function ProfitLines({ trip }) {
  const company = useCompany();
  const driver = useCachedRecord('members', trip.driver_id);
  if (!isAdmin(useMember())) return null;
  const estimate = tripProfit(trip, company, { isOwnerDriving: Boolean(driver) && isOwnerOperator(driver) });
  if (!estimate) {
    return hasRunningCosts(company) ? (
      <Text variant="caption">Profit needs the miles and the line haul.</Text>
    ) : (
      <NoCosts />
    );
  }

  const { revenue, fuel, other, driver_pay, profit, break_even_rate } = estimate;
  const miles = formatMiles(estimate.miles);
  return (
    <View style={tw`gap-3 rounded-xl bg-page p-3`}>
      <ValueLine label="Revenue" value={formatMoney(revenue)} />
      <Cost label="Driver's pay" amount={driver_pay} />
      <Cost
        label="Fuel"
        detail={`${miles} ÷ ${Number(company.mpg)} mpg × ${formatRate(company.fuel_price)}`}
        amount={fuel}
      />
      <Cost label="Other costs" detail={`${miles} × ${formatRate(company.other_cost_per_mile ?? 0)}`} amount={other} />
      <ValueLine
        isTotal
        label="Estimated profit"
        value={formatMoney(profit)}
        color={isNegative(profit) ? 'red' : 'action'}
      />
      {break_even_rate && (
        <ValueLine label="Break-even rate" detail="Per loaded mile" value={formatMoney(break_even_rate)} />
      )}
    </View>
  );
}
