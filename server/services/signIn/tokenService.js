import jwt from 'jsonwebtoken';
import { Refusal } from '#rules/Refusal';

const ACCESS_SECONDS = 15 * 60;

export function createTokenService(secret) {
  function read(token, audience) {
    try {
      return jwt.verify(token, secret, { audience, algorithms: ['HS256'] });
    } catch (cause) {
      throw new Refusal('signed_out', { cause });
    }
  }

  return {
    issue: ({ id, user_id, generation }) => ({
      access_token: jwt.sign({ sid: id }, secret, { audience: 'access', subject: user_id, expiresIn: ACCESS_SECONDS }),
      // With no timestamp, a repeated refresh yields the very same token, so a lost reply signs nobody out.
      refresh_token: jwt.sign({ sid: id, generation }, secret, { audience: 'refresh', noTimestamp: true }),
      signout_token: jwt.sign({ sid: id }, secret, { audience: 'sign-out', noTimestamp: true }),
    }),
    readAccess: (token) => read(token, 'access'),
    readRefresh: (token) => read(token, 'refresh'),
    readSignOut: (token) => read(token, ['refresh', 'sign-out']),
  };
}
