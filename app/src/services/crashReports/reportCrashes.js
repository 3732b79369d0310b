import pLimit from 'p-limit';
import { loadSentry } from './loadSentry';
import { scrubEvent } from './scrubEvent';

const ONLY_SCRUBBED_CRASHES = {
  beforeSend: scrubEvent,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  sendClientReports: false,
  enableAutoSessionTracking: false,
  // The native SDKs send these reports themselves, without passing them through `beforeSend`.
  enableNativeCrashHandling: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
};

let sentry = null;
let activeDsn = null;
const inTurn = pLimit(1);

async function apply(dsn, userId) {
  if (dsn !== activeDsn) {
    await sentry?.close();
    sentry = dsn ? await loadSentry() : null;
    sentry?.init({ dsn, ...ONLY_SCRUBBED_CRASHES });
    activeDsn = dsn;
  }
  sentry?.setUser(userId ? { id: userId } : null);
}

/** Sends crashes to a Sentry project from now on, or with a null DSN to none. The SDK is loaded only for a DSN. */
export const reportCrashes = (dsn, userId) => inTurn(apply, dsn, userId).catch(console.warn);

export const reportCaught = (error) => sentry?.captureException(error);
