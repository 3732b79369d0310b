import PendingScreen from '../../components/common/PendingScreen';
import DocumentView from '../../components/documents/DocumentView';
import { useRecord } from '../../store/recordHooks';

export default function DocumentViewerScreen({ route }) {
  const { data: document, ...loading } = useRecord('documents', route.params.id);
  return document ? <DocumentView document={document} /> : <PendingScreen title="Document" {...loading} />;
}
