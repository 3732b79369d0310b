import { useNavigation } from '@react-navigation/native';
import { PAY_TERM_FIELDS } from '#rules/payTerms';
import { payTermsSchema } from '#rules/schemas/payTermsSchemas';
import { typedFields } from '#rules/tripForm/tripValues';
import { client } from '../../store/client';
import { showDone } from '../../utils/toasts';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Card from '../common/Card';
import Text from '../common/Text';
import FormScreen from '../forms/FormScreen';
import ChargedKinds from './ChargedKinds';
import ExtraTermFields from './ExtraTermFields';
import RateFields from './RateFields';

export default function PayTermsForm({ driver }) {
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: payTermsSchema,
    defaultValues: typedFields(driver.pay_terms ?? { rate_type: 'per_mile' }, PAY_TERM_FIELDS),
    async onSubmit(terms, leave) {
      const { api, cache } = client.workspace;
      // The reply holds only the terms. The member's next version follows over the socket.
      cache.put('members', [{ ...driver, pay_terms: await api.put(`/members/${driver.id}/pay-terms`, terms) }]);
      showDone('Pay terms saved.');
      leave(navigation.goBack);
    },
  });
  return (
    <FormScreen form={form} title="Pay terms" subtitle={driver.full_name} submitTitle="Save terms">
      <Card title="Base pay">
        <RateFields form={form} />
        <Text variant="caption">
          Terms are copied onto a trip when it is assigned. Trips already assigned keep theirs.
        </Text>
      </Card>
      <Card title="Extras">
        <ExtraTermFields form={form} />
      </Card>
      <ChargedKinds driver={driver} />
    </FormScreen>
  );
}
