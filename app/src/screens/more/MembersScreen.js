import { useState } from 'react';
import { formatDay } from '#rules/days';
import { describeRoles, isAdmin } from '#rules/roles';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import InviteSheet from '../../components/more/InviteSheet';
import RecordSheet from '../../components/more/RecordSheet';
import { useRecordSheet } from '../../components/more/useRecordSheet';
import { useMembers } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';

const factsOf = ({ cdl_number, cdl_expiry, medical_expiry }) => ({
  'CDL number': cdl_number,
  'CDL expiry': cdl_expiry && formatDay(cdl_expiry),
  'Medical card expiry': medical_expiry && formatDay(medical_expiry),
});

export default function MembersScreen({ route, navigation }) {
  const members = useMembers();
  const canEdit = isAdmin(useMember());
  const [isInviting, setIsInviting] = useState(false);
  const { record, show, sheet } = useRecordSheet(members, route.params?.id);

  const renderMember = ({ item }) => (
    <Card isFlush>
      <Row
        leading={<Avatar name={item.full_name} />}
        title={item.full_name}
        detail={describeRoles(item)}
        onPress={() => (canEdit ? navigation.navigate('MemberEditor', { id: item.id }) : show(item.id))}
        isLast
      />
    </Card>
  );
  return (
    <Screen
      title="Members"
      footer={<Button isLarge icon="account-plus" title="Generate invite code" onPress={() => setIsInviting(true)} />}
    >
      <List data={members} renderItem={renderMember} initialNumToRender={12} ListEmptyComponent={<Pending />} />
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
      {record && <RecordSheet {...sheet} title={record.full_name} facts={factsOf(record)} />}
    </Screen>
  );
}
