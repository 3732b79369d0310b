import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import OptionRow from '../../components/common/OptionRow';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Text from '../../components/common/Text';
import NotificationsOffBanner from '../../components/expirations/NotificationsOffBanner';
import { topUpReminders, useReminderSettings } from '../../store/reminders';
import { useAction } from '../../utils/useAction';

export default function NotificationSettingsScreen() {
  const { isOn, permission } = useReminderSettings();
  const [toggle] = useAction(() => topUpReminders({ isOn: !isOn }));
  return (
    <Screen title="Notification settings">
      <Scroller>
        {permission === 'denied' && <NotificationsOffBanner />}
        <Card title="Renewal reminders">
          <Text variant="small" color="muted">
            They come at 09:00, 30 days before, 7 days before and on the day that a license, medical card, registration,
            inspection or document expires.
          </Text>
          {permission === 'unsupported' ? (
            <Notice text="A browser cannot remind you. Sign in to the phone app to get reminders." />
          ) : (
            <OptionRow
              role="checkbox"
              icon="bell-outline"
              label="Remind me on this phone"
              isChosen={isOn}
              onPress={toggle}
            />
          )}
        </Card>
        <Card title="Open the app now and then">
          <Text variant="small" color="muted">
            A phone learns of new dates and messages only while the app is open. Reminders that it knows of still come
            when the app is closed or there is no signal.
          </Text>
        </Card>
      </Scroller>
    </Screen>
  );
}
