import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { takesPart } from '#rules/chat';
import { dayOf } from '#rules/days';
import { useUnread } from '../../store/chat/conversationHooks';
import { useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';
import { clockTime, dayLabel, messageSummary } from './chatWording';
import { useConversationHeading } from './useConversationHeading';

function Emblem({ conversation, title }) {
  const member = useMember();
  if (conversation.kind === 'trip') return <IconDisc icon="truck" tone="blue" size={48} />;
  if (takesPart(member, conversation)) return <Avatar name={title} size={48} />;
  return <IconDisc icon="account-multiple" tone="grey" size={48} />;
}

function ConversationRow({ conversation, today }) {
  const { id, last_message: last, active_at } = conversation;
  const navigation = useNavigation();
  const member = useMember();
  const unread = useUnread(id);
  const { title } = useConversationHeading(conversation);
  const senderName = useMemberName(last.sender_id) ?? '';
  const sender = last.sender_id === member.id ? 'You' : senderName.split(' ')[0];
  const preview = senderName === title ? messageSummary(last) : `${sender}: ${messageSummary(last)}`;
  const when = dayOf(active_at) === today ? clockTime(active_at) : dayLabel(active_at, today);

  return (
    <Card
      label={[title, unread > 0 && `${unread} unread`, when, preview.slice(0, 100)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { id })}
      style={tw`flex-row items-center p-3`}
    >
      <Emblem conversation={conversation} title={title} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="strong" numberOfLines={1} style={tw`flex-1`}>
            {title}
          </Text>
          <Text variant="caption" color={unread > 0 ? 'action' : 'muted'}>
            {when}
          </Text>
        </View>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="small" color={unread > 0 ? 'ink' : 'muted'} numberOfLines={1} style={tw`flex-1`}>
            {preview}
          </Text>
          {unread > 0 && (
            <View style={tw`min-w-5.5 items-center rounded-full bg-action px-1.5 py-0.5`}>
              <Text variant="caption" color="white">
                {unread}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

export default memo(ConversationRow);
