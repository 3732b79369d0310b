import { useEffect } from 'react';
import { platform } from '../services/platform';
import { pushGateway } from '../services/reminders/pushGateway';
import { useExpirations } from '../store/expirationHooks';
import { topUpReminders } from '../store/reminders';
import { showError } from '../utils/toasts';
import { navigationRef } from './navigationRef';

const topUp = () => void topUpReminders().catch(showError);

/** A tap may start the app, or find it signed out, so it waits for the member's screens. */
function openExpirations() {
  if (navigationRef.isReady()) return navigationRef.navigate('Expirations');
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    navigationRef.navigate('Expirations');
  });
}

/** Keeps the device's reminders level with the expiry dates, whenever one changes or the app comes to the front. */
export default function ReminderHost() {
  const expirations = useExpirations();
  useEffect(topUp, [expirations]);
  useEffect(() => platform.onWake(topUp), []);
  useEffect(() => pushGateway.onTap(openExpirations), []);
  return null;
}
