import { addPasskey } from '../../store/passkeyHooks';
import { showDone } from '../../utils/toasts';
import { useAction } from '../../utils/useAction';
import Button from '../common/Button';

export default function AddPasskeyButton(props) {
  const [add, isBusy] = useAction(async () => {
    try {
      await addPasskey();
      showDone('Passkey added. Use it the next time you sign in.');
    } catch (error) {
      // Closing the system's prompt is an answer, not a fault.
      if (error.code !== 'passkey_not_used') throw error;
    }
  });
  return <Button title="Add a passkey" isBusy={isBusy} onPress={add} {...props} />;
}
