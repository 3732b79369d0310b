import { View } from 'react-native';
import { statementFilename } from '#rules/statementNames';
import { shareDownload } from '../../services/sharing';
import { client } from '../../store/client';
import { tw } from '../../styles/theme';
import { useAction } from '../../utils/useAction';
import Button from '../common/Button';

function ShareButton({ settlement, format, ...button }) {
  const path = `/settlements/${settlement.id}/statement.${format}`;
  const [share, isBusy] = useAction(() => shareDownload(client.workspace, path, statementFilename(settlement, format)));
  return <Button variant="secondary" isBusy={isBusy} onPress={share} style={tw`grow`} {...button} />;
}

export default function StatementActions({ settlement }) {
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <ShareButton settlement={settlement} format="pdf" icon="file-pdf-box" title="PDF statement" />
      <ShareButton settlement={settlement} format="csv" icon="file-table-outline" title="CSV" />
    </View>
  );
}
