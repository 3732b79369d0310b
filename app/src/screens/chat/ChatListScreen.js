import { useMemo, useState } from 'react';
import { isOffice, ROLE_LABELS } from '#rules/roles';
import ConversationRow from '../../components/chat/ConversationRow';
import OfficeReadsNote from '../../components/chat/OfficeReadsNote';
import BlankSlate from '../../components/common/BlankSlate';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import ChoiceSheet from '../../components/forms/ChoiceSheet';
import { directConversationId } from '../../store/chat/conversationHooks';
import { latestFirst } from '../../store/chat/threadSync';
import { useCollection, useMembers } from '../../store/recordHooks';
import { useHasSynced, useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import { useAction } from '../../utils/useAction';
import { useToday } from '../../utils/useNow';

const asOption = ({ id, full_name, roles }) => ({
  value: id,
  label: full_name,
  detail: roles.map((role) => ROLE_LABELS[role]).join(' · '),
});

export default function ChatListScreen({ navigation }) {
  const member = useMember();
  const colleagues = useMembers().filter(({ id }) => id !== member.id);
  const everyConversation = useCollection('conversations');
  const conversations = useMemo(
    () => everyConversation.filter(({ last_message }) => last_message).sort(latestFirst),
    [everyConversation],
  );
  const hasSynced = useHasSynced();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const [writeTo] = useAction(async (otherId) =>
    navigation.navigate('Conversation', { id: await directConversationId(member.id, otherId) }),
  );

  const choose = () => setIsChoosing(true);
  const isAlone = colleagues.length === 0;
  const firstStep = isAlone
    ? {
        hint: 'Invite a driver or a dispatcher to chat with them here.',
        action: isOffice(member) && { title: 'Invite someone', onPress: () => navigation.navigate('Members') },
      }
    : {
        hint: 'Write to a colleague, or open a trip and tap Trip chat.',
        action: { title: 'Start a chat', onPress: choose },
      };

  return (
    <Screen title="Chat" action={!isAlone && { icon: 'message-plus', label: 'New message', onPress: choose }}>
      <List
        data={conversations}
        renderItem={({ item }) => <ConversationRow conversation={item} today={today} />}
        initialNumToRender={10}
        contentContainerStyle={tw`gap-2`}
        ListHeaderComponent={OfficeReadsNote}
        ListEmptyComponent={
          hasSynced ? <BlankSlate icon="message-text-outline" title="No messages yet" {...firstStep} /> : <Pending />
        }
      />
      <ChoiceSheet
        title="Write to"
        visible={isChoosing}
        options={colleagues.map(asOption)}
        onChoose={writeTo}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}
