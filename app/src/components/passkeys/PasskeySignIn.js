import { canUsePasskeys } from '../../services/passkeyDevice';
import { signInWithPasskey } from '../../store/passkeyHooks';
import { useAction } from '../../utils/useAction';
import Button from '../common/Button';

/** The e-mail form's second way on. `onStart` is handed the form's checked values first. */
export default function PasskeySignIn({ form, onStart }) {
  const [signIn, isBusy] = useAction(
    form.handleSubmit(async (values) => {
      await onStart(values);
      await signInWithPasskey(values.email);
    }),
  );
  if (!canUsePasskeys()) return null;
  return (
    <Button isLarge variant="secondary" icon="fingerprint" title="Use a passkey" isBusy={isBusy} onPress={signIn} />
  );
}
