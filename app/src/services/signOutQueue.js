import { isWorthRetrying } from '#rules/protocol';

const KEY = 'sign-outs';

/**
 * Ends sessions on their servers, now or when there is next a signal. What waits on the device is a session's
 * `signout_token`, which can do nothing else.
 */
export function createSignOutQueue({ storage, send }) {
  const end = ({ server_url, signout_token }) =>
    send({ baseURL: server_url, method: 'post', url: '/auth/signout', data: { refresh_token: signout_token } }).catch(
      (error) => isWorthRetrying(error.status) && Promise.reject(error),
    );

  async function settle(session) {
    await end(session);
    await storage.update(KEY, (waiting = []) => waiting.filter((each) => each.signout_token !== session.signout_token));
  }

  return {
    /** Resolves once it is stored, without waiting for the server. */
    async add({ server_url, signout_token }) {
      const session = { server_url, signout_token };
      await storage.update(KEY, (waiting = []) => [...waiting, session]).catch(() => {});
      settle(session).catch(() => {});
    },

    async flush() {
      const waiting = (await storage.read(KEY).catch(() => null)) ?? [];
      await Promise.allSettled(waiting.map(settle));
    },
  };
}
