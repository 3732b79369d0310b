import { useEffect, useState } from 'react';
import { dayOf } from '#rules/days';
import { platform } from '../services/platform';

/** The current instant, refreshed twice a minute. */
export function useNow() {
  const [now, setNow] = useState(platform.clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(platform.clock.now()), 30_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export const useToday = () => dayOf(useNow());
