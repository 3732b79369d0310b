import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { invitableRoles, ROLE_LABELS } from '#rules/roles';
import { newInviteSchema } from '#rules/schemas/companySchemas';
import { client } from '../../store/client';
import { useCompany, useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import ChipChoice from '../forms/ChipChoice';
import Field from '../forms/Field';
import SubmitBar from '../forms/SubmitBar';

function InviteCode({ invite }) {
  const company = useCompany();
  const [isCopied, setIsCopied] = useState(false);
  const invitation = `Join ${company.name} on Trucking Management: sign in at ${client.workspace?.api.serverUrl}, choose "Join company" and enter ${invite.code}.`;
  return (
    <>
      <View style={tw`items-center rounded-xl bg-page p-4`}>
        <Text variant="small" color="muted">
          Code for one {invite.role}
        </Text>
        <Text variant="hero" color="action" selectable testID="invite-code" style={tw`tracking-widest`}>
          {invite.code}
        </Text>
        <Text variant="caption">Works once, until {format(invite.expires_at, 'EEE MMM d, HH:mm')}</Text>
      </View>
      <Button
        icon={isCopied ? 'check' : 'content-copy'}
        title={isCopied ? 'Copied' : 'Copy invitation'}
        onPress={async () => setIsCopied(await setStringAsync(invitation))}
      />
    </>
  );
}

export default function InviteSheet({ visible, onClose }) {
  const roles = invitableRoles(useMember()).map((value) => ({ value, label: ROLE_LABELS[value] }));
  const [invite, setInvite] = useState(null);
  const form = useSchemaForm({
    schema: newInviteSchema,
    defaultValues: { role: 'driver' },
    onSubmit: async (values) => setInvite(await client.workspace.api.post('/invites', values)),
  });
  return (
    <Sheet visible={visible} title="Invite someone" onClose={onClose} onClosed={() => setInvite(null)}>
      {invite ? (
        <InviteCode invite={invite} />
      ) : (
        <>
          <Field form={form} name="role" as={ChipChoice} label="They join as" options={roles} />
          <SubmitBar form={form} title="Generate" />
        </>
      )}
    </Sheet>
  );
}
