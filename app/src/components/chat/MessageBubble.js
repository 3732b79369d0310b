import { memo } from 'react';
import { View } from 'react-native';
import { useMemberName } from '../../store/recordHooks';
import { useIsOffline } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import FileLink from '../files/FileLink';
import { attachmentLabel, clockTime } from './chatWording';

function deliveryOf({ isRefused, isUnsent, attachment_key }, { readerCount, readerName, isOffline }) {
  if (isRefused) return { icon: 'alert-circle-outline', text: 'Not sent' };
  if (isUnsent && attachment_key && isOffline) return { icon: 'cloud-off-outline', text: 'Waiting for connection' };
  if (isUnsent) return { icon: 'clock-outline', text: 'Sending…' };
  if (readerCount === 0) return { icon: 'check', text: 'Sent' };
  if (!readerName) return { icon: 'check-all', text: 'Read' };
  const others = readerCount > 1 ? ` +${readerCount - 1}` : '';
  return { icon: 'check-all', text: `Read by ${readerName.split(' ')[0]}${others}` };
}

/** `day` heads the first message of a day. In a trip's channel, `namedReaderId` is the reader to name. */
function MessageBubble({ message, isOwn, showsSender, day, readerCount, namedReaderId }) {
  const senderName = useMemberName(message.sender_id);
  const readerName = useMemberName(namedReaderId);
  const delivery = deliveryOf(message, { readerCount, readerName, isOffline: useIsOffline() });
  const ownFill = message.isRefused ? 'bg-red' : 'bg-action';
  const detailColor = isOwn ? 'white' : 'muted';

  return (
    <View>
      {day && (
        <Text variant="caption" style={tw`my-2 self-center overflow-hidden rounded-full bg-grey-tint px-3 py-1`}>
          {day}
        </Text>
      )}
      <View
        style={tw.style(
          'max-w-3/4 rounded-xl px-3 py-2',
          isOwn ? `self-end rounded-br ${ownFill}` : 'self-start rounded-bl border border-line bg-white',
        )}
      >
        {showsSender && (
          <Text variant="label" color="action" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        {message.attachment_key && (
          <FileLink
            // The server draws a PDF's thumbnail, so it is asked for again once the file is there.
            key={message.isUnsent ? 'waiting' : 'sent'}
            fileKey={message.attachment_key}
            title={attachmentLabel(message)}
            style={tw`my-1 h-56 w-44 self-center`}
          />
        )}
        {Boolean(message.body) && (
          <Text selectable color={isOwn ? 'white' : 'ink'}>
            {message.body}
          </Text>
        )}
        <View style={tw`flex-row items-center justify-end gap-1`}>
          <Text variant="caption" color={detailColor}>
            {clockTime(message.sent_at)}
          </Text>
          {isOwn && <Icon name={delivery.icon} size={14} color={detailColor} />}
          {isOwn && (
            <Text variant="caption" color={detailColor} style={tw`shrink`}>
              {delivery.text}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

export default memo(MessageBubble);
