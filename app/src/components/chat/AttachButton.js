import { useState } from 'react';
import { client } from '../../store/client';
import { tw } from '../../styles/theme';
import IconButton from '../common/IconButton';
import FileSourceSheet from '../files/FileSourceSheet';
import { attachmentLabel } from './chatWording';

const FILES_AT_ONCE = 10;

/** Each picked file goes as a message of its own. */
export default function AttachButton({ conversationId, title }) {
  const [isChoosing, setIsChoosing] = useState(false);

  async function sendEach(files) {
    for (const { key, mime } of files) {
      const message = { conversation_id: conversationId, attachment_key: key, attachment_mime: mime };
      await client.workspace.enqueue('message.attach', message, `${title}: ${attachmentLabel(message)}`);
    }
  }

  return (
    <>
      <IconButton
        icon="paperclip"
        color="action"
        label="Attach a photo or document"
        onPress={() => setIsChoosing(true)}
        style={tw`-mr-2 -ml-3`}
      />
      <FileSourceSheet
        title="Send a photo or document"
        visible={isChoosing}
        limit={FILES_AT_ONCE}
        onClose={() => setIsChoosing(false)}
        onPicked={sendEach}
      />
    </>
  );
}
