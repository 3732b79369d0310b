import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { DOCUMENT_LABELS } from '#rules/documents';
import { expiryStatus } from '#rules/expirations';
import { useOwnerName } from '../../store/documentHooks';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Text from '../common/Text';
import FileThumbnail from '../files/FileThumbnail';

function DocumentRow({ document, today }) {
  const navigation = useNavigation();
  const { id, doc_type, storage_key, trip_reference, expiry, waiting_keys } = document;
  const owner = useOwnerName(document);
  return (
    <Card onPress={() => navigation.navigate('DocumentViewer', { id })} style={tw`flex-row items-center p-3`}>
      <FileThumbnail fileKey={storage_key} style={tw`h-18 w-14`} />
      <View style={tw`flex-1`}>
        <Text variant="strong">{DOCUMENT_LABELS[doc_type]}</Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {trip_reference ? `Trip ${trip_reference} · ${owner}` : owner}
        </Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          {expiry && <Pill {...expiryStatus(expiry, today)} />}
          {expiry && <Text variant="caption">{formatDay(expiry)}</Text>}
          {waiting_keys && <Pill tone="amber" icon="cloud-upload-outline" text="Not sent yet" />}
        </View>
      </View>
      <Icon name="chevron-right" size={20} />
    </Card>
  );
}

export default memo(DocumentRow);
