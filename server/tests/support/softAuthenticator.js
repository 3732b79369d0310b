import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const sha256 = (data) => createHash('sha256').update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString('base64url');

function coseKeyOf(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const point = (coordinate) => new Uint8Array(Buffer.from(coordinate, 'base64url'));
  // An elliptic-curve key (1: 2) for ES256 (3: -7) on P-256 (-1: 1).
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, point(x)],
      [-3, point(y)],
    ]),
  );
}

/** A device with one synced passkey, whose counter stays at zero. Each answer can come from any origin. */
export function softAuthenticator(ownOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = (response) => ({ id: encode(id), rawId: encode(id), type: 'public-key', response });
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create({ rp, challenge }, { origin = ownOrigin } = {}) {
      const flags = FLAGS.present | FLAGS.verified | FLAGS.hasCredential;
      const parts = [header(rp.id, flags), Buffer.alloc(16), Buffer.from([0, id.length]), id, coseKeyOf(publicKey)];
      const attestation = { fmt: 'none', attStmt: new Map(), authData: new Uint8Array(Buffer.concat(parts)) };
      return credential({
        clientDataJSON: encode(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
        attestationObject: encode(isoCBOR.encode(new Map(Object.entries(attestation)))),
      });
    },

    get({ rpId, challenge }, { origin = ownOrigin, isUnlocked = true } = {}) {
      const authenticatorData = header(rpId, FLAGS.present | (isUnlocked ? FLAGS.verified : 0));
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      return credential({
        clientDataJSON: encode(clientData),
        authenticatorData: encode(authenticatorData),
        signature: encode(sign('sha256', Buffer.concat([authenticatorData, sha256(clientData)]), privateKey)),
      });
    },
  };
}
