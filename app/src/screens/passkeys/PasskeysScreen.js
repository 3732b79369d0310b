import { dayOf, formatDay } from '#rules/days';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Pending from '../../components/common/Pending';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import AddPasskeyButton from '../../components/passkeys/AddPasskeyButton';
import { canUsePasskeys } from '../../services/passkeyDevice';
import { removePasskey, usePasskeys } from '../../store/passkeyHooks';
import { askToConfirm } from '../../utils/askToConfirm';
import { useAction } from '../../utils/useAction';

const REMOVE = {
  title: 'Remove this passkey?',
  message: 'It will no longer sign you in. A code by e-mail always works.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

function PasskeyRow({ passkey: { id, name, created_at, last_used_at }, isLast }) {
  const [remove] = useAction(async () => (await askToConfirm(REMOVE)) && removePasskey(id));
  const use = last_used_at ? `Last used ${formatDay(dayOf(last_used_at))}` : 'Not used yet';
  return (
    <Row
      icon="key-variant"
      title={name}
      detail={`Added ${formatDay(dayOf(created_at))}\n${use}`}
      trailing={<IconButton icon="trash-can-outline" color="red" label={`Remove passkey: ${name}`} onPress={remove} />}
      isLast={isLast}
    />
  );
}

function PasskeyList({ passkeys }) {
  if (passkeys.length === 0) {
    const hint = 'With a passkey you sign in with your face, fingerprint or screen lock, and wait for no code.';
    return <BlankSlate icon="fingerprint" title="No passkeys yet" hint={hint} />;
  }
  return (
    <Card isFlush>
      {passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} isLast={passkey === passkeys.at(-1)} />
      ))}
    </Card>
  );
}

export default function PasskeysScreen() {
  const { data, error, refetch } = usePasskeys();
  const cannotAdd = <Notice text="This device cannot make a passkey. A browser needs an https:// address for it." />;
  return (
    <Screen title="Passkeys" footer={canUsePasskeys() ? <AddPasskeyButton isLarge /> : cannotAdd}>
      <Scroller>{data ? <PasskeyList passkeys={data.items} /> : <Pending error={error} refetch={refetch} />}</Scroller>
    </Screen>
  );
}
