import { client } from '../store/client';
import { useOutbox } from '../store/sessionHooks';
import { askToConfirm } from './askToConfirm';

export function useSignOut() {
  const unsent = useOutbox(({ waiting, notSent }) => waiting.length + notSent.length);
  const message =
    unsent > 0
      ? `${unsent} ${unsent === 1 ? 'change has' : 'changes have'} not reached the server and will be lost.`
      : 'Your trips and pay are erased from this device, and stay safe on the server.';
  return async () => {
    const question = { title: 'Sign out?', message, confirmLabel: 'Sign out', icon: 'logout', isDestructive: true };
    if (await askToConfirm(question)) await client.signOut();
  };
}
