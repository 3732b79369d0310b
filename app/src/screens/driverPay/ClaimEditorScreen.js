import { dayOf } from '#rules/days';
import { formatMoney } from '#rules/money';
import { newClaimSchema } from '#rules/schemas/itemSchemas';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import DateBox from '../../components/forms/DateBox';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import ReceiptBox from '../../components/items/ReceiptBox';
import { client } from '../../store/client';
import { useCachedRecord } from '../../store/recordHooks';
import { showDone } from '../../utils/toasts';
import { useNewId } from '../../utils/useNewId';
import { useSchemaForm } from '../../utils/useSchemaForm';

export default function ClaimEditorScreen({ route, navigation }) {
  const trip_id = route.params.tripId;
  const trip = useCachedRecord('trips', trip_id);
  const form = useSchemaForm({
    schema: newClaimSchema,
    defaultValues: { id: useNewId(), trip_id, amount: '', memo: '', date: dayOf(new Date()), receipt_key: null },
    async onSubmit(claim, leave) {
      const label = [`Claim of ${formatMoney(claim.amount)}`, claim.memo, trip && `trip ${trip.reference}`];
      await client.workspace.enqueue('claim.add', claim, label.filter(Boolean).join(' · '));
      showDone('Claim saved. It goes to the office.');
      leave(navigation.goBack);
    },
  });
  return (
    <FormScreen form={form} title="Claim an expense" subtitle={trip?.reference} submitTitle="Send claim">
      <Card>
        <Field form={form} name="amount" label="Amount you paid" inputMode="decimal" placeholder="0.00" />
        <Field form={form} name="memo" label="What for (optional)" placeholder="Lumper, scale, toll" />
        <Field form={form} name="date" as={DateBox} label="Date" />
        <Field form={form} name="receipt_key" as={ReceiptBox} label="Receipt" />
      </Card>
      <Notice text="Once the office accepts it, it goes on your next settlement." />
    </FormScreen>
  );
}
