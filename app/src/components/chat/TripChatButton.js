import { useNavigation } from '@react-navigation/native';
import { useUnread } from '../../store/chat/conversationHooks';
import { useMembers } from '../../store/recordHooks';
import Button from '../common/Button';

/** Someone who works alone has nobody to write to, and gets no button. */
export default function TripChatButton({ trip, style }) {
  const navigation = useNavigation();
  const unread = useUnread(trip.id);
  const hasColleagues = useMembers().length > 1;
  if (!hasColleagues && unread === 0) return null;
  return (
    <Button
      variant="link"
      icon={unread > 0 ? 'message-badge' : 'message-text-outline'}
      title={unread > 0 ? `Trip chat, ${unread} unread` : 'Trip chat'}
      onPress={() => navigation.navigate('Conversation', { id: trip.id })}
      style={style}
    />
  );
}
