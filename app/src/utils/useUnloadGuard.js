/** Only a browser can ask before the whole app is closed. */
export function useUnloadGuard() {}
