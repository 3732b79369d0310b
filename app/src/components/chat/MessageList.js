import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { readBy } from '#rules/chat';
import { dayOf } from '#rules/days';
import { useMember } from '../../store/sessionHooks';
import { softShadow, tw } from '../../styles/theme';
import { useToday } from '../../utils/useNow';
import IconButton from '../common/IconButton';
import List from '../common/List';
import Notice from '../common/Notice';
import Pending from '../common/Pending';
import { dayLabel } from './chatWording';
import MessageBubble from './MessageBubble';
import OfficeReadsNote from './OfficeReadsNote';
import { useReadMarking } from './useReadMarking';

const NEAR_LATEST = 120;

const keyOf = ({ sender_id, client_id }) => sender_id + client_id;

function Missing({ what, error, refetch }) {
  if (!error) return <Pending />;
  return (
    <Notice tone="amber" text={`${what} messages could not be loaded.`} action={{ title: 'Retry', onPress: refetch }} />
  );
}

/** The list is inverted: it opens at the latest message, and its end is the earliest one loaded. */
export default function MessageList({ conversation, messages, latest, newer, earlier }) {
  const member = useMember();
  const today = useToday();
  const list = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const latestFirst = useMemo(() => [...messages].reverse(), [messages]);
  useReadMarking(conversation, isScrolledBack ? null : latest);

  const jumpToLatest = () => list.current.scrollToOffset({ offset: 0, animated: false });
  const justWrittenId = latestFirst[0].isUnsent && latestFirst[0].client_id;
  useEffect(() => {
    if (justWrittenId) jumpToLatest();
  }, [justWrittenId]);

  function renderMessage({ item: message, index }) {
    const previous = latestFirst[index + 1];
    const startsDay = !previous || dayOf(previous.sent_at) !== dayOf(message.sent_at);
    const isOwn = message.sender_id === member.id;
    const readerIds = isOwn ? readBy(conversation, message) : [];
    // The office wants to know above all whether the driver has read it.
    const namedReaderId = readerIds.find((id) => conversation.member_ids.includes(id)) ?? readerIds[0];
    return (
      <MessageBubble
        message={message}
        isOwn={isOwn}
        showsSender={!isOwn && (startsDay || previous.sender_id !== message.sender_id)}
        day={startsDay ? dayLabel(message.sent_at, today) : null}
        readerCount={readerIds.length}
        namedReaderId={conversation.kind === 'trip' ? namedReaderId : undefined}
      />
    );
  }

  return (
    <View style={tw`flex-1`}>
      <List
        ref={list}
        inverted
        aria-label="Messages"
        tabIndex={0}
        canRefresh={false}
        data={latestFirst}
        keyExtractor={keyOf}
        renderItem={renderMessage}
        initialNumToRender={14}
        maxToRenderPerBatch={20}
        contentContainerStyle={tw`gap-1.5`}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST }}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > NEAR_LATEST)}
        onEndReached={() => earlier && !earlier.error && earlier.refetch()}
        ListHeaderComponent={newer?.error ? <Missing what="Newer" {...newer} /> : null}
        ListFooterComponent={earlier ? <Missing what="Earlier" {...earlier} /> : <OfficeReadsNote />}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-double-down"
          color="action"
          label="Jump to latest"
          onPress={jumpToLatest}
          style={[tw`absolute right-4 bottom-4 rounded-full bg-white`, softShadow]}
        />
      )}
    </View>
  );
}
