import { deletePasskey, insertPasskey, listPasskeys, lockPasskey, recordPasskeyUse } from '../models/passkeyModel.js';
import {
  registrationOptions,
  signInOptions,
  verifyRegistration,
  verifySignIn,
} from '../services/passkeys/ceremonies.js';
import { startSession } from '../services/signIn/sessionStart.js';
import { ensure } from '../utils/guards.js';

const PASSKEYS_PER_USER = 20;

async function passkeysWithRoomForMore(db, user) {
  const passkeys = await listPasskeys(db, user.id);
  ensure(passkeys.length < PASSKEYS_PER_USER, 'too_many_passkeys', { limit: PASSKEYS_PER_USER });
  return passkeys;
}

export const showPasskeys = async ({ db, user }) => ({ items: await listPasskeys(db, user.id), next: null });

export async function beginAddingPasskey({ db, user, services }) {
  return registrationOptions(services, user, await passkeysWithRoomForMore(db, user));
}

export async function addPasskey({ db, user, body: { credential, name }, services }) {
  const repeated = (await listPasskeys(db, user.id)).find(({ credential_id }) => credential_id === credential.id);
  if (repeated) return repeated;
  await passkeysWithRoomForMore(db, user);
  const verified = await verifyRegistration(db, services, user, credential);
  return insertPasskey(db, { ...verified, user_id: user.id, name: name ?? 'Passkey' });
}

export async function removePasskey({ db, user, params }) {
  await deletePasskey(db, user.id, params.id);
}

export const beginPasskeySignIn = ({ services }) => signInOptions(services);

export async function signInWithPasskey({ db, body: { credential, email }, services }) {
  const passkey = await lockPasskey(db, credential.id);
  ensure(passkey, 'passkey_unknown');
  const counter = await verifySignIn(db, services, passkey, credential);
  // On a shared tablet, picking a colleague's passkey must not open the colleague's account.
  ensure(!email || email === passkey.email, 'passkey_unknown');
  await recordPasskeyUse(db, passkey.id, counter);
  return startSession(db, services.tokens, passkey.user_id);
}
