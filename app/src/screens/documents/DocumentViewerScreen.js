import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import DocumentView from '../../components/documents/DocumentView';
import { useRecord } from '../../store/recordHooks';

export default function DocumentViewerScreen({ route }) {
  const { data: document, ...loading } = useRecord('documents', route.params.id);
  if (document) return <DocumentView document={document} />;
  return (
    <Screen title="Document">
      <Pending {...loading} />
    </Screen>
  );
}
