import { profileSchema } from '#rules/schemas/companySchemas';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import FormScreen from '../../components/forms/FormScreen';
import ProfileFields from '../../components/more/ProfileFields';
import { client } from '../../store/client';
import { useMember, useSession } from '../../store/sessionHooks';
import { useRecordForm } from '../../utils/useRecordForm';

export default function ProfileScreen({ navigation }) {
  const member = useMember();
  const email = useSession(({ identity }) => identity?.user.email);
  const form = useRecordForm({
    schema: profileSchema,
    record: member,
    async save(changes) {
      const { save, setIdentity } = client.workspace;
      setIdentity({ member: await save('members', (api) => api.patch(`/members/${member.id}`, changes)) });
    },
  });
  return (
    <FormScreen form={form} title="Profile" subtitle={email}>
      <ProfileFields form={form} />
      <Card isFlush>
        <Row
          icon="key"
          title="Passkeys"
          detail="Sign in without a code"
          onPress={() => navigation.navigate('Passkeys')}
          isLast
        />
      </Card>
    </FormScreen>
  );
}
