import { useNavigation } from '@react-navigation/native';
import { useUnread } from '../../store/chat/conversationHooks';
import Button from '../common/Button';

export default function TripChatButton({ trip, style }) {
  const navigation = useNavigation();
  const unread = useUnread(trip.id);
  return (
    <Button
      variant="secondary"
      icon={unread > 0 ? 'message-badge' : 'message-text-outline'}
      title={unread > 0 ? `Trip chat, ${unread} unread` : 'Trip chat'}
      onPress={() => navigation.navigate('Conversation', { id: trip.id })}
      style={style}
    />
  );
}
