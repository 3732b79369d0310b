import { useEffect, useState } from 'react';

/** Draws the lower part of a long screen just after the upper part is shown. */
export default function BelowTheFold({ children }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
