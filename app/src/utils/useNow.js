import { useSyncExternalStore } from 'react';
import { dayOf } from '#rules/days';
import { toWholeMinute } from '#rules/detention';
import { platform } from '../services/platform';

const CHECK_MS = 5000;

const thisMinute = () => toWholeMinute(platform.clock.now());

function watchClock(check) {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. All that is drawn together agrees on it, and so can share what it works out. */
export const useNow = () => useSyncExternalStore(watchClock, thisMinute);

export const useToday = () => dayOf(useNow());
