import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { previewEdit } from '#rules/tripEditing';
import { earningsArithmetic } from '#rules/tripPay';
import { tw } from '../../styles/theme';
import ValueLine from '../common/ValueLine';
import LineHaulField from '../tripPay/LineHaulField';
import RateFields from '../tripPay/RateFields';

/** What the chosen driver would be paid, under the fields for whatever their terms leave open. */
export default function NewPay({ form, trip, driver, preview: { trip: after } }) {
  if (!driver) return null;
  const { faults } = previewEdit(trip, { driver_id: driver.id }, driver.pay_terms);
  const needsRate = Boolean(faults?.rate || form.getValues('rate') !== form.formState.defaultValues.rate);
  const lineHaul = trip.line_haul === null && (after.rate_type === 'percent' || form.getValues('line_haul')) && (
    <LineHaulField form={form} />
  );
  const hasChanged = trip.rate !== null && after.total_pay !== trip.total_pay;
  return (
    <>
      {needsRate ? (
        <RateFields form={form}>{lineHaul || null}</RateFields>
      ) : (
        Boolean(lineHaul) && <View style={tw`flex-row`}>{lineHaul}</View>
      )}
      {after.total_pay !== null && (
        <ValueLine
          label={hasChanged ? `New pay (was ${formatMoney(trip.total_pay)})` : 'Pay'}
          detail={`${earningsArithmetic(after)}${after.extras.length > 0 ? ', plus extras' : ''}`}
          value={formatMoney(after.total_pay)}
          color="action"
        />
      )}
    </>
  );
}
