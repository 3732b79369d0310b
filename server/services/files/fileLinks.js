import jwt from 'jsonwebtoken';
import { Refusal } from '#rules/Refusal';

export const LINK_SECONDS = 5 * 60;

/** The token is in the query string, which is never logged. */
export const signedPath = (secret, grant) =>
  `/downloads?token=${jwt.sign(grant, secret, { audience: 'file', expiresIn: LINK_SECONDS })}`;

export function readGrant(secret, token) {
  try {
    return jwt.verify(token, secret, { audience: 'file', algorithms: ['HS256'] });
  } catch (cause) {
    throw new Refusal('link_expired', { cause });
  }
}
