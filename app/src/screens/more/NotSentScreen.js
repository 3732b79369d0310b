import { format } from 'date-fns/format';
import { View } from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import BlankSlate from '../../components/common/BlankSlate';
import List from '../../components/common/List';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import FileLink from '../../components/files/FileLink';
import { fileKeysOf } from '../../services/files/fileTransfer';
import { client } from '../../store/client';
import { useOutbox } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import { askToConfirm } from '../../utils/askToConfirm';
import { useAction } from '../../utils/useAction';

const DISCARD = {
  title: 'Discard this?',
  message: 'This device holds the only copy.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

function NotSentCard({ item }) {
  const fileKeys = fileKeysOf(item);
  const [retry] = useAction(() => client.workspace.outbox.retry(item.id));
  const [discard] = useAction(async () => {
    if (!(await askToConfirm(DISCARD))) return;
    await client.workspace.outbox.dismiss(item.id);
    await client.features.outboxKinds[item.kind].discard?.(item, client.workspace);
  });
  return (
    <Card>
      <View>
        <Text variant="strong" selectable>
          {item.label}
        </Text>
        <Text variant="caption">Made {format(item.created_at, 'MMM d, HH:mm')} on this device</Text>
      </View>
      {fileKeys.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {fileKeys.map((key, index) => (
            <FileLink key={key} fileKey={key} title={`Page ${index + 1}`} style={tw`h-24 w-18`} />
          ))}
        </View>
      )}
      <Notice tone="red" text={item.reason} />
      <View style={tw`flex-row gap-2`}>
        <Button variant="neutral" title="Discard" onPress={discard} style={tw`flex-1`} />
        <Button title="Retry" onPress={retry} style={tw`flex-1`} />
      </View>
    </Card>
  );
}

export default function NotSentScreen() {
  const items = useOutbox(({ notSent }) => notSent);
  return (
    <Screen title="Not sent">
      <List
        data={items}
        renderItem={({ item }) => <NotSentCard item={item} />}
        ListEmptyComponent={
          <BlankSlate icon="check" title="Nothing was refused" hint="Work that the server turns down is kept here." />
        }
      />
    </Screen>
  );
}
