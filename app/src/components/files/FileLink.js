import { useNavigation } from '@react-navigation/native';
import Touchable from '../common/Touchable';
import FileThumbnail from './FileThumbnail';

/** A thumbnail that opens its file. */
export default function FileLink({ fileKey, title, style }) {
  const navigation = useNavigation();
  return (
    <Touchable label={`Open ${title}`} onPress={() => navigation.navigate('FileViewer', { fileKey, title })}>
      <FileThumbnail fileKey={fileKey} style={style} />
    </Touchable>
  );
}
