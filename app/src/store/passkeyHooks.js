import { useQuery } from '@tanstack/react-query';
import { createCredential, DEVICE_NAME, getCredential } from '../services/passkeyDevice';
import { client } from './client';
import { useServerData } from './serverHooks';

const PATH = '/passkeys';
const OFFER_KEY = ['passkey-offer'];

const refresh = () => client.queries.invalidateQueries({ queryKey: [PATH] });
const answeredKey = () => `${client.workspace.prefix}passkey-offer-answered`;

export const usePasskeys = (options) => useServerData(PATH, options);

export async function signInWithPasskey(email) {
  const credential = await getCredential(await client.callPublic('post', '/auth/passkey/options'));
  await client.signIn(await client.callPublic('post', '/auth/passkey/verify', { credential, email }));
}

export async function addPasskey() {
  const { api } = client.workspace;
  const credential = await createCredential(await api.post(`${PATH}/options`));
  await api.post(PATH, { credential, name: DEVICE_NAME });
  await closePasskeyOffer();
  await refresh();
}

export async function removePasskey(id) {
  await client.workspace.api.delete(`${PATH}/${id}`);
  await refresh();
}

/** A user with no passkey is offered one on this device until they answer. */
export function useIsPasskeyOfferOpen() {
  const { data: isUnanswered = false } = useQuery({
    queryKey: OFFER_KEY,
    queryFn: async () => !(await client.workspace.platform.storage.read(answeredKey())),
  });
  const { data } = usePasskeys({ enabled: isUnanswered });
  return isUnanswered && data?.items.length === 0;
}

export async function closePasskeyOffer() {
  await client.workspace.platform.storage.write(answeredKey(), true);
  client.queries.setQueryData(OFFER_KEY, false);
}
