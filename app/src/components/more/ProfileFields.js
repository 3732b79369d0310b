import Card from '../common/Card';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';

export default function ProfileFields({ form }) {
  return (
    <Card>
      <Field form={form} name="full_name" label="Name" autoCapitalize="words" />
      <Field form={form} name="cdl_number" label="CDL number" autoCapitalize="characters" autoCorrect={false} />
      <Field form={form} name="cdl_expiry" as={DateBox} label="CDL expiry" isClearable />
      <Field form={form} name="medical_expiry" as={DateBox} label="Medical card expiry" isClearable />
    </Card>
  );
}
