import { Linking } from 'react-native';
import Notice from '../common/Notice';

const SETTINGS = { title: 'Open Settings', onPress: () => Linking.openSettings() };

export default function NotificationsOffBanner() {
  return (
    <Notice
      tone="amber"
      icon="bell-off-outline"
      text="Notifications are off, so you will not be reminded."
      action={SETTINGS}
    />
  );
}
