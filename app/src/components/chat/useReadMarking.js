import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markRead } from '../../store/chat/chatSending';
import { client } from '../../store/client';

function onAppStateChange(callback) {
  const subscription = AppState.addEventListener('change', callback);
  return () => subscription.remove();
}

/** Marks a conversation read up to `seenMessage`, but only while someone can be looking at it. */
export function useReadMarking({ id, unread }, seenMessage) {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const isDue = unread > 0 && isFocused && isInFront;
  useEffect(() => {
    if (isDue && seenMessage && client.workspace) markRead(client.workspace, id, seenMessage);
  }, [id, isDue, seenMessage]);
}
