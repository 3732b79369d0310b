import { invalidFields } from '#rules/Refusal';
import { inviteRedemptionSchema, newCompanySchema } from '#rules/schemas/companySchemas';
import Card from '../../components/common/Card';
import DateBox from '../../components/forms/DateBox';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import OnboardingSteps from '../../components/signIn/OnboardingSteps';
import { client } from '../../store/client';
import { useSchemaForm } from '../../utils/useSchemaForm';

function throwAtItsField(error) {
  throw error.code === 'invalid_invite' ? invalidFields({ code: error.message }) : error;
}

export default function EnrolScreen({ route }) {
  const { isJoining } = route.params;
  const form = useSchemaForm({
    schema: isJoining ? inviteRedemptionSchema : newCompanySchema,
    defaultValues: { code: '', full_name: '', name: '', cdl_expiry: null },
    async onSubmit(values) {
      const { api, setIdentity, socket } = client.workspace;
      setIdentity(await api.post(isJoining ? '/invites/redeem' : '/companies', values).catch(throwAtItsField));
      socket.reconnect();
    },
  });
  return (
    <FormScreen
      form={form}
      title={isJoining ? 'Join company' : 'Your company'}
      submitTitle={isJoining ? 'Join' : 'Start'}
    >
      <OnboardingSteps current={2} />
      <Card title="About you">
        {isJoining && (
          <Field form={form} name="code" label="Invite code" autoCapitalize="characters" autoCorrect={false} />
        )}
        <Field form={form} name="full_name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <Field
          form={form}
          name="cdl_expiry"
          as={DateBox}
          label="CDL expiry"
          isClearable
          hint="We remind you before it lapses. Leave it empty if you do not drive."
        />
        {!isJoining && (
          <Field
            form={form}
            name="name"
            label="Company name"
            autoCapitalize="words"
            hint="Printed on settlements. Leave it empty to use your own name."
          />
        )}
      </Card>
    </FormScreen>
  );
}
