/** A phone's app is installed, so it opens with no network as it is. */
export function keepAppOffline() {}
