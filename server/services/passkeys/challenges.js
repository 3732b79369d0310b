import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';

export const CHALLENGE_SECONDS = 5 * 60;

/** `purpose` binds a challenge to signing in, or to adding a passkey for one user. */
export const issueChallenge = (secret, purpose) =>
  jwt.sign({}, secret, { audience: purpose, jwtid: randomUUID(), expiresIn: CHALLENGE_SECONDS, noTimestamp: true });

/** The challenge's id. It throws unless this server issued it for this purpose, and lately. */
export const readChallenge = (secret, purpose, encoded) =>
  jwt.verify(Buffer.from(encoded, 'base64url').toString(), secret, { audience: purpose, algorithms: ['HS256'] }).jti;
