import { Platform, TextInput, View } from 'react-native';
import { newMessageSchema } from '#rules/schemas/chatSchemas';
import { useDraft } from '../../store/chat/conversationHooks';
import { client } from '../../store/client';
import { palette, tw } from '../../styles/theme';
import { showError } from '../../utils/toasts';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import AttachButton from './AttachButton';

const BOX = tw`max-h-30 min-h-12 rounded-3xl border border-outline px-4 py-[11px] font-body text-base text-ink`;

export default function Composer({ conversationId, title }) {
  const [text, setText] = useDraft(conversationId);
  const { data: body, error } = newMessageSchema.shape.body.safeParse(text);

  // The box empties at once, so that the next message can be typed and a second tap finds nothing to send.
  function send() {
    if (!body) return;
    setText('');
    client.workspace
      .enqueue('message.send', { conversation_id: conversationId, body }, `${title}: ${body}`)
      .catch((fault) => {
        setText(text);
        showError(fault);
      });
  }

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {error && (
        <Text variant="small" color="red" role="alert">
          {error.issues[0].message}
        </Text>
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <AttachButton conversationId={conversationId} title={title} />
        <View style={tw`flex-1`}>
          {/* A browser's text box does not grow with its text, so an unseen copy of the text sets the height. */}
          <Text aria-hidden style={[BOX, tw`overflow-hidden opacity-0`]}>{`${text} `}</Text>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={palette.hint}
            value={text}
            onChangeText={setText}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            style={[BOX, tw`absolute inset-0 bg-page`]}
          />
        </View>
        <IconButton
          icon="send"
          color="white"
          label="Send"
          disabled={!body}
          onPress={send}
          style={tw`rounded-full bg-action`}
        />
      </View>
    </>
  );
}
