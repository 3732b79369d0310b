import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Screen from '../../components/common/Screen';
import ExpirationRow from '../../components/expirations/ExpirationRow';
import NotificationsOffBanner from '../../components/expirations/NotificationsOffBanner';
import { useExpirations } from '../../store/expirationHooks';
import { useReminderSettings } from '../../store/reminders';
import { useHasSynced } from '../../store/sessionHooks';
import { useToday } from '../../utils/useNow';

export default function ExpirationsScreen({ navigation }) {
  const expirations = useExpirations();
  const today = useToday();
  const hasSynced = useHasSynced();
  const isDenied = useReminderSettings(({ permission }) => permission === 'denied');
  const blank = (
    <BlankSlate
      icon="calendar-check-outline"
      title="No expiry dates yet"
      hint="Dates on your profile, equipment and documents appear here."
      action={{ title: 'Add your CDL dates', onPress: () => navigation.navigate('Profile') }}
    />
  );
  return (
    <Screen
      title="Expirations"
      action={{
        icon: 'bell-outline',
        label: 'Notification settings',
        onPress: () => navigation.navigate('NotificationSettings'),
      }}
    >
      <List
        data={expirations}
        extraData={today}
        renderItem={({ item }) => (
          <Card isFlush>
            <ExpirationRow expiration={item} today={today} isLast />
          </Card>
        )}
        ListHeaderComponent={isDenied ? NotificationsOffBanner : null}
        ListEmptyComponent={hasSynced ? blank : <Pending />}
      />
    </Screen>
  );
}
