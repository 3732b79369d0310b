import { View } from 'react-native';
import { formatCount, formatMoney, formatRate, isNegative, isPositive, negateMoney } from '#rules/money';
import { isAdmin, isOwnerOperator } from '#rules/roles';
import { hasRunningCosts, tripProfit } from '#rules/tripProfit';
import { useCachedRecord } from '../../store/recordHooks';
import { useCompany, useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';

const NO_COSTS = 'To see profit and the break-even rate, enter your mpg and fuel price under More, in Company.';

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
    return (
      <Text variant="caption">{hasRunningCosts(company) ? 'Profit needs the miles and the line haul.' : NO_COSTS}</Text>
    );
  }

  const { revenue, fuel, other, driver_pay, profit, break_even_rate } = estimate;
  const miles = `${formatCount(estimate.miles)} mi`;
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
