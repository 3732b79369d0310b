import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { DOCUMENT_LABELS } from '#rules/documents';
import { useOwnerName } from '../../store/documentHooks';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import Pill from '../common/Pill';
import ExpiryBadge from '../expirations/ExpiryBadge';
import FileThumbnail from '../files/FileThumbnail';
import PaperRow from './PaperRow';

function DocumentRow({ document, today }) {
  const navigation = useNavigation();
  const { id, doc_type, storage_key, trip_reference, expiry, waiting_keys } = document;
  const owner = useOwnerName(document);
  return (
    <Card isFlush>
      <PaperRow
        leading={<FileThumbnail fileKey={storage_key} style={tw`h-18 w-14`} />}
        title={DOCUMENT_LABELS[doc_type]}
        detail={trip_reference ? `Trip ${trip_reference} · ${owner}` : owner}
        onPress={() => navigation.navigate('DocumentViewer', { id })}
      >
        {expiry && <ExpiryBadge due={expiry} today={today} />}
        {waiting_keys && <Pill tone="amber" icon="cloud-upload-outline" text="Not sent yet" />}
      </PaperRow>
    </Card>
  );
}

export default memo(DocumentRow);
