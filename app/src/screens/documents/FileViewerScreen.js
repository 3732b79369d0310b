import Screen from '../../components/common/Screen';
import FileView from '../../components/files/FileView';
import { shareStoredFile } from '../../services/sharing';
import { client } from '../../store/client';
import { useAction } from '../../utils/useAction';

/** A file that is not a document: a chat attachment, a receipt, or a page that has not been sent. */
export default function FileViewerScreen({ route }) {
  const { fileKey, title = 'File' } = route.params;
  const [share] = useAction(() => shareStoredFile(client.workspace, fileKey, title));
  return (
    <Screen title={title} action={{ icon: 'share-variant', label: 'Share', onPress: share }}>
      <FileView fileKey={fileKey} title={title} />
    </Screen>
  );
}
