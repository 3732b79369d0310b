import { useWatch } from 'react-hook-form';
import { formatMoney } from '#rules/money';
import { useCachedRecord, useMemberName } from '../../store/recordHooks';
import { useServerData } from '../../store/serverHooks';
import Card from '../common/Card';
import Notice from '../common/Notice';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';
import FormScreen from '../forms/FormScreen';
import ItemFields from './ItemFields';
import ReceiptBox from './ReceiptBox';

export default function ItemForm({ form, title, driverId, tripId }) {
  const kind = useWatch({ control: form.control, name: 'kind' });
  const trip = useCachedRecord('trips', tripId);
  const subtitle = [useMemberName(driverId), trip?.reference].filter(Boolean).join(' · ');
  const { data: balances } = useServerData(kind === 'escrow' ? `/members/${driverId}/balances` : null);
  const [quantity, rate] = kind === 'fuel' ? ['Gallons', 'Price a gallon'] : ['Quantity', 'Rate'];
  return (
    <FormScreen form={form} title={title} subtitle={subtitle}>
      <Card>
        <ItemFields form={form} />
        {balances && (
          <Notice text={`${formatMoney(balances.escrow)} is in escrow. Choose Pay to driver to refund it.`} />
        )}
        <Field
          form={form}
          name="date"
          as={DateBox}
          label="Date"
          hint="The first settlement that reaches this date takes it."
        />
      </Card>
      <Card title="Optional">
        <FieldRow>
          <Field form={form} name="quantity" label={quantity} inputMode="decimal" />
          <Field form={form} name="rate" label={rate} inputMode="decimal" />
        </FieldRow>
        <Field form={form} name="receipt_key" as={ReceiptBox} label="Receipt" />
      </Card>
    </FormScreen>
  );
}
