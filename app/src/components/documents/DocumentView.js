import { useState } from 'react';
import { View } from 'react-native';
import { DOCUMENT_LABELS, mayChangeDocument } from '#rules/documents';
import { shareStoredFile } from '../../services/sharing';
import { client } from '../../store/client';
import { useOwnerName } from '../../store/documentHooks';
import { useMember } from '../../store/sessionHooks';
import { readableColumn, tw } from '../../styles/theme';
import { useAction } from '../../utils/useAction';
import { useToday } from '../../utils/useNow';
import Chips from '../common/Chips';
import Screen from '../common/Screen';
import Text from '../common/Text';
import ExpiryBadge from '../expirations/ExpiryBadge';
import FileView from '../files/FileView';
import DocumentActions from './DocumentActions';
import WaitingUploads from './WaitingUploads';

/** Until the server has joined them, a document's pages are shown one at a time. */
export default function DocumentView({ document }) {
  const { id, doc_type, storage_key, waiting_keys, trip_reference, expiry } = document;
  const member = useMember();
  const today = useToday();
  const owner = useOwnerName(document);
  const [page, setPage] = useState(0);
  const fileKey = waiting_keys?.[page] ?? storage_key;
  const title = DOCUMENT_LABELS[doc_type];
  const subtitle = trip_reference ? `Trip ${trip_reference}` : owner;
  const [share] = useAction(() => shareStoredFile(client.workspace, fileKey, `${title} - ${subtitle}`));

  const actions = mayChangeDocument(member, document) && <DocumentActions id={id} />;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      action={{ icon: 'share-variant', label: 'Share', onPress: share }}
      footer={waiting_keys ? <WaitingUploads documents={[document]} /> : actions}
    >
      {expiry && (
        <View style={[readableColumn, tw`flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-2`]}>
          <Text variant="small">Expiry date</Text>
          <ExpiryBadge due={expiry} today={today} />
        </View>
      )}
      {waiting_keys?.length > 1 && (
        <Chips
          isScrolling
          label="Page"
          value={page}
          onChange={setPage}
          options={waiting_keys.map((_, value) => ({ value, label: `Page ${value + 1}` }))}
        />
      )}
      <FileView fileKey={fileKey} title={title} />
    </Screen>
  );
}
