import ChatListScreen from '../screens/chat/ChatListScreen';
import ConversationScreen from '../screens/chat/ConversationScreen';
import { useUnreadTotal } from '../store/chat/conversationHooks';

export const chatScreens = [
  { name: 'Chat', path: 'chat', component: ChatListScreen, tab: { icon: 'message-text', useBadge: useUnreadTotal } },
  { name: 'Conversation', path: 'chat/:id', component: ConversationScreen },
];
