import { dayOf } from '#rules/days';
import { describeRecurring, FREQUENCY_LABELS } from '#rules/recurring';
import { Refusal } from '#rules/Refusal';
import { newRecurringSchema, recurringEditSchema } from '#rules/schemas/itemSchemas';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import PendingScreen from '../../components/common/PendingScreen';
import ChipChoice from '../../components/forms/ChipChoice';
import DateBox from '../../components/forms/DateBox';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import ItemFields, { blankItemFields } from '../../components/items/ItemFields';
import { changeLedger } from '../../store/changeLedger';
import { createRecord } from '../../store/createRecord';
import { useRecurringItems } from '../../store/ledgerHooks';
import { useMemberName } from '../../store/recordHooks';
import { askToConfirm } from '../../utils/askToConfirm';
import { leaveIfStillOpen } from '../../utils/leaveIfStillOpen';
import { useAction } from '../../utils/useAction';
import { useNewId } from '../../utils/useNewId';
import { useRecordForm } from '../../utils/useRecordForm';
import { useSchemaForm } from '../../utils/useSchemaForm';

const FREQUENCIES = Object.entries(FREQUENCY_LABELS).map(([value, label]) => ({ value, label }));

function EndFields({ form }) {
  return (
    <Card title="When it ends">
      <Field
        form={form}
        name="cap"
        label="Stop at a total of (optional)"
        hint="The last installment is smaller if it needs to be."
        inputMode="decimal"
      />
      <Field form={form} name="ends_on" as={DateBox} label="Last date (optional)" isClearable />
    </Card>
  );
}

/** A stored rule's schedule cannot be edited, so an earlier try is replaced. */
function addRule(api, rule) {
  const replace = (path) => api.delete(path).then(() => api.post('/recurring-items', rule));
  return createRecord(api, '/recurring-items', rule, replace);
}

function NewRule({ driverId, navigation }) {
  const defaults = { every: 'week', starts_on: dayOf(new Date()), cap: '', ends_on: null };
  const form = useSchemaForm({
    schema: newRecurringSchema,
    defaultValues: { id: useNewId(), driver_id: driverId, ...blankItemFields('insurance'), ...defaults },
    onSubmit: (rule, leave) => changeLedger((api) => addRule(api, rule)).then(() => leave(navigation.goBack)),
  });
  return (
    <FormScreen form={form} title="New recurring item" subtitle={useMemberName(driverId)}>
      <Card>
        <ItemFields form={form} />
        <Field form={form} name="every" as={ChipChoice} label="Repeats" options={FREQUENCIES} />
        <Field form={form} name="starts_on" as={DateBox} label="First date" />
      </Card>
      <EndFields form={form} />
    </FormScreen>
  );
}

function StoredRule({ rule, navigation }) {
  const path = `/recurring-items/${rule.id}`;
  const form = useRecordForm({
    schema: recurringEditSchema,
    record: rule,
    save: (changes) => changeLedger((api) => api.patch(path, changes)),
  });
  const [remove, isRemoving] = useAction(async () => {
    const message = 'It stops at once. Installments up to today that are waiting or settled stay.';
    const question = { title: 'Delete recurring item?', message, confirmLabel: 'Delete', isDestructive: true };
    if (!(await askToConfirm(question))) return;
    await changeLedger((api) => api.delete(path));
    leaveIfStillOpen(navigation);
  });
  return (
    <FormScreen form={form} title="Recurring item" subtitle={useMemberName(rule.driver_id)} isGuarded={!isRemoving}>
      <Notice text={`${describeRecurring(rule)}. Changes apply from the next installment.`} />
      <Card>
        <ItemFields form={form} />
      </Card>
      <EndFields form={form} />
      <Button variant="dangerLink" title="Delete recurring item" isBusy={isRemoving} onPress={remove} />
    </FormScreen>
  );
}

export default function RecurringEditorScreen({ route, navigation }) {
  const { driverId, id } = route.params;
  const { data, error, refetch } = useRecurringItems(driverId);
  if (!id) return <NewRule driverId={driverId} navigation={navigation} />;
  const rule = data?.items.find((each) => each.id === id);
  if (rule) return <StoredRule rule={rule} navigation={navigation} />;
  return <PendingScreen title="Recurring item" error={data ? new Refusal('not_found') : error} refetch={refetch} />;
}
