import { isDriver } from '#rules/roles';
import { memberEditSchema } from '#rules/schemas/companySchemas';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import PendingScreen from '../../components/common/PendingScreen';
import Row from '../../components/common/Row';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import ProfileFields from '../../components/more/ProfileFields';
import RolesChoice from '../../components/more/RolesChoice';
import { client } from '../../store/client';
import { useCompanyRecord } from '../../store/recordHooks';
import { askToConfirm } from '../../utils/askToConfirm';
import { leaveIfStillOpen } from '../../utils/leaveIfStillOpen';
import { useAction } from '../../utils/useAction';
import { useRecordForm } from '../../utils/useRecordForm';

function MemberForm({ member, navigation }) {
  const path = `/members/${member.id}`;
  const form = useRecordForm({
    schema: memberEditSchema,
    record: member,
    save: (changes) => client.workspace.save('members', (api) => api.patch(path, changes)),
  });
  const [remove, isRemoving] = useAction(async () => {
    const message = `${member.full_name} loses access at once. Their trips and pay stay, and can still be settled.`;
    if (!(await askToConfirm({ title: 'Remove member?', message, confirmLabel: 'Remove', isDestructive: true })))
      return;
    await client.workspace.save('members', (api) => api.delete(path));
    leaveIfStillOpen(navigation);
  });
  return (
    <FormScreen form={form} title={member.full_name} isGuarded={member.active}>
      <Card>
        <Field form={form} name="roles" as={RolesChoice} label="Roles" />
      </Card>
      <ProfileFields form={form} />
      {isDriver(member) && (
        <Card isFlush>
          <Row
            icon="wallet"
            title="Pay"
            detail="Terms, balances and what is waiting"
            onPress={() => navigation.navigate('DriverPay', { id: member.id })}
            isLast
          />
        </Card>
      )}
      {member.active && (
        <Button variant="dangerLink" title="Remove from company" isBusy={isRemoving} onPress={remove} />
      )}
    </FormScreen>
  );
}

export default function MemberEditorScreen({ route, navigation }) {
  const { data: member, error } = useCompanyRecord('members', route.params.id);
  if (!member) return <PendingScreen title="Member" error={error} />;
  return <MemberForm member={member} navigation={navigation} />;
}
