export const prefixOf = (userId) => `user/${userId}/`;

/** Erases what the features keep for a user outside the cache, apart from what their unsent work needs. */
export const forgetUser = ({ features, platform, prefix }) =>
  Promise.allSettled(features.forget.map(async (step) => step({ platform, prefix })));

/**
 * Makes a user the one whose records this device holds. Whoever it was before, and did not sign out, is left only
 * their unsent work. Two caches would not fit in Android's storage either.
 */
export async function handDeviceTo({ features, platform }, userId) {
  const { storage } = platform;
  const formerId = await storage.read('last-user');
  if (formerId === userId) return;
  if (formerId) {
    const prefix = prefixOf(formerId);
    await Promise.all(['cache/', 'identity'].map((key) => storage.removeUnder(prefix + key)));
    await forgetUser({ features, platform, prefix });
  }
  await storage.write('last-user', userId);
}
