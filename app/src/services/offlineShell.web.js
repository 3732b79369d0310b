/** Keeps the web build's files in the browser. Browsers allow that over HTTPS and on localhost only. */
export function keepAppOffline() {
  if (!__DEV__) navigator.serviceWorker?.register('/app/offline.js').catch(console.warn);
}
