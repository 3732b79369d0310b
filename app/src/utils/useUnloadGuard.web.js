import { useEffect } from 'react';

/** While `isChanged`, the browser asks before the page is reloaded or closed. */
export function useUnloadGuard(isChanged) {
  useEffect(() => {
    if (!isChanged) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isChanged]);
}
