import { View } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { tw } from '../../styles/theme';
import Text from '../common/Text';
import FileThumbnail from './FileThumbnail';

/** The browser's own viewer. Browsers on phones have none. */
export default function PdfView({ fileKey, uri, title }) {
  if (navigator.pdfViewerEnabled)
    return createElement('iframe', { src: `${uri}#navpanes=0&view=FitH`, title, style: tw`flex-1 border-0` });
  return (
    <View style={tw`flex-1 items-center justify-center gap-3 bg-grey-tint p-4`}>
      <FileThumbnail fileKey={fileKey} style={tw`h-[360px] w-[280px] shrink`} />
      <Text variant="small" color="muted" style={tw`text-center`}>
        This browser cannot show a PDF here. Share it to read every page.
      </Text>
    </View>
  );
}
