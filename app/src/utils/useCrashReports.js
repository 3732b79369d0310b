import { useEffect, useState } from 'react';
import { reportCrashes } from '../services/crashReports/reportCrashes';
import { storage } from '../services/storage';
import { client } from '../store/client';
import { useSession } from '../store/sessionHooks';

/** The last known DSN comes first, so that a crash with no signal is reported too. */
async function findDsn(serverUrl, onFound) {
  const key = `sentry-dsn/${serverUrl}`;
  onFound((await storage.read(key)) ?? null);
  const { sentry_dsn } = await client.callPublic('get', '/app-settings');
  onFound(sentry_dsn);
  await storage.write(key, sentry_dsn);
}

/** Reports crashes if, and where, the company's server says so. */
export function useCrashReports() {
  const serverUrl = useSession((session) => session.phase !== 'starting' && session.serverUrl);
  const userId = useSession(({ identity }) => identity?.user?.id);
  const [dsn, setDsn] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (serverUrl) findDsn(serverUrl, (found) => isCurrent && setDsn(found)).catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [serverUrl]);

  useEffect(() => {
    reportCrashes(dsn, userId);
  }, [dsn, userId]);
}
