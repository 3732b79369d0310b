import { takesPart } from '#rules/chat';
import { Refusal } from '#rules/Refusal';
import { WHO_CAN_READ } from '../../components/chat/chatWording';
import Composer from '../../components/chat/Composer';
import MessageList from '../../components/chat/MessageList';
import { useConversationHeading } from '../../components/chat/useConversationHeading';
import BlankSlate from '../../components/common/BlankSlate';
import Notice from '../../components/common/Notice';
import Pending from '../../components/common/Pending';
import PendingScreen from '../../components/common/PendingScreen';
import Screen from '../../components/common/Screen';
import { useConversation } from '../../store/chat/conversationHooks';
import { useMessages } from '../../store/chat/useMessages';
import { useCachedRecord } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';

/** Why the member cannot write here, if they cannot. */
function useReadOnlyReason(conversation) {
  const member = useMember();
  const other = useCachedRecord(
    'members',
    conversation.member_ids.find((id) => id !== member.id),
  );
  if (!takesPart(member, conversation)) return new Refusal('not_in_conversation').message;
  return conversation.kind === 'direct' && other?.active === false ? new Refusal('recipient_left').message : null;
}

function OpenConversation({ conversation, navigation }) {
  const { id, trip_id } = conversation;
  const heading = useConversationHeading(conversation);
  const thread = useMessages(conversation);
  const readOnlyReason = useReadOnlyReason(conversation);
  const openTrip = () => navigation.navigate('TripDetail', { id: trip_id }, { pop: true });
  const nothingYet = thread.newer ? (
    <Pending {...thread.newer} />
  ) : (
    <BlankSlate icon="message-text-outline" title="No messages yet" hint={WHO_CAN_READ} />
  );
  return (
    <Screen
      {...heading}
      action={trip_id && { icon: 'truck', label: 'Open trip', onPress: openTrip }}
      footer={
        readOnlyReason ? (
          <Notice tone="grey" text={readOnlyReason} />
        ) : (
          <Composer conversationId={id} title={heading.title} />
        )
      }
    >
      {thread.messages.length > 0 ? <MessageList conversation={conversation} {...thread} /> : nothingYet}
    </Screen>
  );
}

export default function ConversationScreen({ navigation, route }) {
  const { data: conversation, ...pending } = useConversation(route.params.id);
  if (conversation)
    return <OpenConversation key={conversation.id} conversation={conversation} navigation={navigation} />;
  return <PendingScreen title="Chat" {...pending} />;
}
