import { companySettingsSchema } from '#rules/schemas/companySchemas';
import Card from '../../components/common/Card';
import Text from '../../components/common/Text';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import Select from '../../components/forms/Select';
import { client } from '../../store/client';
import { useCompany } from '../../store/sessionHooks';
import { useRecordForm } from '../../utils/useRecordForm';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map((label, value) => ({
  label,
  value,
}));

export default function CompanyScreen() {
  const form = useRecordForm({
    schema: companySettingsSchema,
    record: useCompany(),
    async save(changes) {
      const { api, setIdentity } = client.workspace;
      setIdentity({ company: await api.patch('/company', changes) });
    },
  });
  return (
    <FormScreen form={form} title="Company">
      <Card title="On settlements">
        <Field form={form} name="name" label="Company name" autoCapitalize="words" />
        <Field form={form} name="dot_number" label="DOT number" inputMode="numeric" />
        <Field form={form} name="mc_number" label="MC number" inputMode="numeric" />
        <Field form={form} name="pay_week_starts_on" as={Select} label="Pay week starts on" options={WEEKDAYS} />
      </Card>
      <Card title="Trip plans">
        <Field form={form} name="average_mph" label="Average speed (mph)" inputMode="numeric" />
        <Field form={form} name="dock_minutes" label="Minutes at a pickup or delivery" inputMode="numeric" />
        <Field form={form} name="other_stop_minutes" label="Minutes at other stops" inputMode="numeric" />
      </Card>
      <Card title="Running costs">
        <Text variant="small" color="muted">
          These give each trip its estimated profit. Drivers do not see them.
        </Text>
        <Field form={form} name="mpg" label="Miles per gallon" inputMode="decimal" />
        <Field form={form} name="fuel_price" label="Fuel price per gallon ($)" inputMode="decimal" />
        <Field
          form={form}
          name="other_cost_per_mile"
          label="Other cost per mile ($)"
          inputMode="decimal"
          hint="Truck payment, insurance, tires and repairs."
        />
      </Card>
    </FormScreen>
  );
}
