import { client } from '../../store/client';
import { useUploadStatus } from '../../store/documentHooks';
import Notice from '../common/Notice';

function retryNow() {
  client.wake();
  client.workspace.outbox.wake();
}

/** Says that some of `documents` have not reached the server, if so. */
export default function WaitingUploads({ documents, style }) {
  const status = useUploadStatus();
  if (!documents.some((document) => document.waiting_keys)) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-upload-outline"
      text={status}
      action={{ title: 'Retry', onPress: retryNow }}
      style={style}
    />
  );
}
