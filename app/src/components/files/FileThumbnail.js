import { Image, View } from 'react-native';
import { useThumbnail } from '../../store/fileHooks';
import { tw } from '../../styles/theme';
import Icon from '../common/Icon';

/** A file's picture or first page, over an icon that shows while there is none. `style` gives the size. */
export default function FileThumbnail({ fileKey, style }) {
  const { data: thumbnail } = useThumbnail(fileKey);
  return (
    <View
      aria-hidden
      style={[tw`items-center justify-center overflow-hidden rounded-lg border border-line bg-page`, style]}
    >
      <Icon name="file-document-outline" size={28} color="hint" />
      {thumbnail && <Image source={{ uri: thumbnail.uri }} resizeMethod="resize" style={tw`absolute inset-0`} />}
    </View>
  );
}
