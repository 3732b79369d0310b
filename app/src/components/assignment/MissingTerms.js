import { View } from 'react-native';
import { previewEdit } from '#rules/tripEditing';
import { tw } from '../../styles/theme';
import LineHaulField from '../tripPay/LineHaulField';
import RateFields from '../tripPay/RateFields';

/** Asks for the rate or line haul that neither the trip nor a driver's terms give. */
export default function MissingTerms({ form, trip, driver }) {
  const { faults } = previewEdit(trip, { driver_id: driver.id }, driver.pay_terms);
  if (!faults) return null;
  const lineHaul = trip.line_haul === null && <LineHaulField form={form} />;
  return (
    <View style={tw`gap-3 px-1 pt-3`}>{faults.rate ? <RateFields form={form}>{lineHaul}</RateFields> : lineHaul}</View>
  );
}
