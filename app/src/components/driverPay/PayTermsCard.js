import { useNavigation } from '@react-navigation/native';
import { formatRate } from '#rules/money';
import { describeTerms, EXTRA_LABELS } from '#rules/tripPay';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';

const EXTRAS = [
  { field: 'empty_rate', label: EXTRA_LABELS.empty_miles, unit: 'a mile' },
  { field: 'surcharge_rate', label: EXTRA_LABELS.fuel_surcharge, unit: 'a loaded mile' },
  { field: 'stop_rate', label: EXTRA_LABELS.stop_pay, unit: 'an extra stop' },
  { field: 'detention_rate', label: EXTRA_LABELS.detention, unit: 'an hour' },
];

export default function PayTermsCard({ driverId, terms, canEdit }) {
  const navigation = useNavigation();
  const edit = () => navigation.navigate('PayTerms', { id: driverId });
  return (
    <Card
      title="Pay terms"
      aside={canEdit && <Button variant="link" title="Edit" label="Edit pay terms" onPress={edit} />}
    >
      {terms ? (
        <ValueLine label="Base pay" value={describeTerms(terms)} />
      ) : (
        <Text variant="small" color="muted">
          None set, so the rate is entered on each trip.
        </Text>
      )}
      {EXTRAS.filter(({ field }) => terms?.[field]).map(({ field, label, unit }) => (
        <ValueLine key={field} label={label} value={`${formatRate(terms[field])} ${unit}`} />
      ))}
    </Card>
  );
}
