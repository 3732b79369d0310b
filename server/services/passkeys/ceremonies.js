import { Refusal } from '#rules/Refusal';
import { spendChallenge } from '../../models/passkeyModel.js';
import { ensure } from '../../utils/guards.js';
import { CHALLENGE_SECONDS, issueChallenge, readChallenge } from './challenges.js';
import { isOwnOrigin, relyingPartyId } from './relyingParty.js';

// It takes a quarter of a second to load, so it waits for its first use.
const webAuthn = () => import('@simplewebauthn/server');

const SIGNING_IN = 'passkey sign-in';
const addingFor = (user) => `passkey for ${user.id}`;

const commonOptions = ({ settings, secret }, purpose) => ({
  rpID: relyingPartyId(settings),
  challenge: issueChallenge(secret, purpose),
  timeout: CHALLENGE_SECONDS * 1000,
});

export async function registrationOptions(services, user, existingPasskeys) {
  return (await webAuthn()).generateRegistrationOptions({
    ...commonOptions(services, addingFor(user)),
    rpName: 'Trucking Management',
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    excludeCredentials: existingPasskeys.map(({ credential_id }) => ({ id: credential_id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

/** The device lists its own passkeys, so the reply is the same for everyone and shows nobody's account. */
export async function signInOptions(services) {
  const options = { ...commonOptions(services, SIGNING_IN), userVerification: 'required' };
  return (await webAuthn()).generateAuthenticationOptions(options);
}

/** Runs one of the library's two verifiers on a device's answer, and spends the challenge that it answers. */
async function verifyAnswer(db, { settings, secret }, purpose, verify, options) {
  let challengeId;
  let outcome;
  try {
    const { origin, challenge } = JSON.parse(Buffer.from(options.response.response.clientDataJSON, 'base64url'));
    ensure(isOwnOrigin(settings, origin), 'passkey_not_accepted');
    challengeId = readChallenge(secret, purpose, challenge);
    const expected = { expectedOrigin: origin, expectedChallenge: challenge, expectedRPID: relyingPartyId(settings) };
    outcome = await verify({ ...options, ...expected });
  } catch (cause) {
    throw new Refusal('passkey_not_accepted', { cause });
  }
  ensure(outcome.verified && (await spendChallenge(db, challengeId)), 'passkey_not_accepted');
  return outcome;
}

/** Returns what to store of a new passkey. */
export async function verifyRegistration(db, services, user, response) {
  const { verifyRegistrationResponse } = await webAuthn();
  const outcome = await verifyAnswer(db, services, addingFor(user), verifyRegistrationResponse, { response });
  const { id, publicKey, counter } = outcome.registrationInfo.credential;
  return { credential_id: id, public_key: Buffer.from(publicKey).toString('base64url'), counter };
}

/** Returns the passkey's new signature counter. */
export async function verifySignIn(db, services, passkey, response) {
  const { verifyAuthenticationResponse } = await webAuthn();
  const publicKey = Buffer.from(passkey.public_key, 'base64url');
  const credential = { id: passkey.credential_id, publicKey, counter: passkey.counter };
  const outcome = await verifyAnswer(db, services, SIGNING_IN, verifyAuthenticationResponse, { response, credential });
  return outcome.authenticationInfo.newCounter;
}
