import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { client } from '../../store/client';
import { tw } from '../../styles/theme';
import { askToConfirm } from '../../utils/askToConfirm';
import { leaveIfStillOpen } from '../../utils/leaveIfStillOpen';
import { showDone } from '../../utils/toasts';
import { useAction } from '../../utils/useAction';
import Button from '../common/Button';
import FileSourceSheet from '../files/FileSourceSheet';
import { useNewPages } from './useNewPages';

const QUESTION = {
  title: 'Delete this document?',
  message: 'It is deleted for everyone, with its reminders.',
  confirmLabel: 'Delete',
  icon: 'delete-outline',
  isDestructive: true,
};

export default function DocumentActions({ id }) {
  const navigation = useNavigation();
  const [replace, sheet] = useNewPages({ id });
  const [remove, isRemoving] = useAction(async () => {
    if (!(await askToConfirm(QUESTION))) return;
    await client.workspace.api.delete(`/documents/${id}`);
    leaveIfStillOpen(navigation);
    client.workspace.cache.remove('documents', [id]);
    showDone('Document deleted');
  });
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button variant="dangerLink" title="Delete" isBusy={isRemoving} onPress={remove} style={tw`grow`} />
      <Button
        variant="secondary"
        title="Edit"
        onPress={() => navigation.navigate('DocumentEditor', { id })}
        style={tw`grow`}
      />
      <Button title="Replace" onPress={replace} style={tw`grow`} />
      <FileSourceSheet title="Replace with" {...sheet} />
    </View>
  );
}
