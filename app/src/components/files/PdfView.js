import { useState } from 'react';
import Pdf from 'react-native-pdf';
import { tw } from '../../styles/theme';
import BlankSlate from '../common/BlankSlate';

export default function PdfView({ uri }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <BlankSlate
        icon="file-alert-outline"
        title="This PDF cannot be shown"
        hint="Share it to open it in another app."
      />
    );
  return (
    <Pdf source={{ uri }} trustAllCerts={false} onError={() => setHasFailed(true)} style={tw`flex-1 bg-grey-tint`} />
  );
}
