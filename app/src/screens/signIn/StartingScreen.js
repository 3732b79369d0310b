import { Refusal } from '#rules/Refusal';
import BlankSlate from '../../components/common/BlankSlate';
import Pending from '../../components/common/Pending';
import { client } from '../../store/client';
import { useIsOffline, useSession } from '../../store/sessionHooks';

export default function StartingScreen() {
  const phase = useSession((session) => session.phase);
  const isOffline = useIsOffline();

  if (phase === 'outdated') {
    return (
      <BlankSlate
        icon="update"
        title="Update the app"
        hint="A newer version saved the data on this device. It is safe, and opens once you update."
      />
    );
  }
  if (phase === 'unreadable') {
    const action = { title: 'Retry', onPress: client.wake };
    return (
      <BlankSlate
        icon="cellphone-lock"
        title="Could not open your data"
        hint="Unlock this device, and check that it has free storage."
        action={action}
      />
    );
  }
  return <Pending error={isOffline ? new Refusal('unreachable') : null} refetch={client.wake} />;
}
