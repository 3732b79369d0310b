import { Refusal } from '#rules/Refusal';

const isUnauthorized = (error) => error.status === 401;

/** The API as one signed-in user. After `close`, no reply gets through, so none can reach the next user's data. */
export function createAuthorizedApi({ send, serverUrl, vault, credentials, onSignedOut }) {
  let tokens = credentials;
  let refreshing = null;
  let isClosed = false;

  async function sendWhileOpen(config) {
    if (isClosed) throw new Refusal('unreachable');
    const [outcome] = await Promise.allSettled([send({ ...config, baseURL: serverUrl })]);
    if (isClosed) throw new Refusal('unreachable');
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  async function exchange(refresh_token) {
    const { data } = await sendWhileOpen({ method: 'post', url: '/auth/refresh', data: { refresh_token } });
    tokens = { ...tokens, ...data };
    // If this fails, the stored token still works until the next refresh, which stores again.
    await vault.write(tokens).catch(() => {});
  }

  async function refresh() {
    try {
      await exchange(tokens.refresh_token).catch(async (error) => {
        // Another browser tab may have moved the session on.
        const stored = isUnauthorized(error) && (await vault.read().catch(() => null));
        if (stored?.user_id !== tokens.user_id || stored.refresh_token === tokens.refresh_token) throw error;
        await exchange(stored.refresh_token);
      });
    } catch (error) {
      if (isUnauthorized(error)) onSignedOut();
      throw error;
    } finally {
      refreshing = null;
    }
  }

  async function request(config) {
    const attempt = () =>
      sendWhileOpen({ ...config, headers: { ...config.headers, authorization: `Bearer ${tokens.access_token}` } });
    const usedTokens = tokens;
    try {
      return await attempt();
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (tokens === usedTokens) await (refreshing ??= refresh());
      return attempt();
    }
  }

  const verb = (method) => async (url, data, options) => (await request({ method, url, data, ...options })).data;

  return {
    serverUrl,
    request,
    get: (url, params, options) => verb('get')(url, undefined, { params, ...options }),
    post: verb('post'),
    put: verb('put'),
    patch: verb('patch'),
    delete: verb('delete'),
    socketUrl: () => `${serverUrl.replace(/^http/, 'ws')}/ws?token=${tokens.access_token}`,
    close() {
      isClosed = true;
    },
  };
}
