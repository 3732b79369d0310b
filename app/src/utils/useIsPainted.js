import { useEffect, useState } from 'react';

/**
 * False until a component has been drawn once, so that it can answer a tap with its top and add the rest after.
 * A deferred value would not do: every live update would start that drawing over.
 */
export function useIsPainted() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}
