import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { counted } from '#rules/counted';
import { DOCUMENT_LABELS } from '#rules/documents';
import { useTripDocuments } from '../../store/documentHooks';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FileSourceSheet from '../files/FileSourceSheet';
import FileThumbnail from '../files/FileThumbnail';
import { useNewPages } from './useNewPages';
import WaitingUploads from './WaitingUploads';

function DocumentTile({ document: { id, doc_type, storage_key, pages, waiting_keys } }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('DocumentViewer', { id })} style={tw`w-28`}>
      <FileThumbnail fileKey={storage_key} style={tw`mb-1 h-32 w-28`} />
      <Text variant="caption" color="ink">
        {DOCUMENT_LABELS[doc_type]}
      </Text>
      <Text variant="caption" color={waiting_keys && 'amber'}>
        {waiting_keys ? 'Not sent yet' : counted(pages, 'page')}
      </Text>
    </Touchable>
  );
}

export default function TripDocuments({ trip }) {
  const documents = useTripDocuments(trip.id);
  const [scan, sheet] = useNewPages({ tripId: trip.id });
  return (
    <Card title="Documents">
      {documents.length > 0 ? (
        <FlatList
          horizontal
          data={documents}
          renderItem={({ item }) => <DocumentTile document={item} />}
          contentContainerStyle={tw`gap-3`}
        />
      ) : (
        <Text variant="small" color="muted">
          Scan the bill of lading at pickup and the signed proof at delivery.
        </Text>
      )}
      <WaitingUploads documents={documents} />
      <Button variant="secondary" icon="line-scan" title="Scan POD/BOL" onPress={scan} />
      <FileSourceSheet title="Scan POD/BOL" {...sheet} />
    </Card>
  );
}
