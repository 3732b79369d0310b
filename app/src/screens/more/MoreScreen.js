import { View } from 'react-native';
import { describeRoles, isAdmin, isDriver, isOffice } from '#rules/roles';
import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Scroller from '../../components/common/Scroller';
import Text from '../../components/common/Text';
import { useCompany, useMember } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';
import { useSignOut } from '../../utils/useSignOut';

const MENU = [
  { screen: 'Profile', title: 'Profile', icon: 'account' },
  { screen: 'DriverPay', title: 'My pay', icon: 'wallet', isFor: isDriver, isOwn: true },
  { screen: 'Expirations', title: 'Expirations', icon: 'calendar-alert' },
  { screen: 'NotificationSettings', title: 'Notification settings', icon: 'bell' },
  { screen: 'Equipment', title: 'Equipment', icon: 'truck' },
  { screen: 'Members', title: 'Members', icon: 'account-group', isFor: isOffice },
  { screen: 'Company', title: 'Company', icon: 'domain', isFor: isAdmin },
];

export default function MoreScreen({ navigation }) {
  const member = useMember();
  const company = useCompany();
  const signOut = useSignOut();
  return (
    <Screen title="More">
      <Scroller>
        <Card style={tw`flex-row items-center gap-4`}>
          <Avatar name={member.full_name} size={72} isRinged />
          <View style={tw`flex-1`}>
            <Text variant="title" color="action" numberOfLines={3}>
              {member.full_name}
            </Text>
            {company.name !== member.full_name && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {company.name}
              </Text>
            )}
            <Text variant="caption">{describeRoles(member)}</Text>
          </View>
        </Card>
        <Card isFlush>
          {MENU.filter(({ isFor }) => isFor?.(member) ?? true).map(({ screen, title, icon, isOwn }) => (
            <Row
              key={screen}
              icon={icon}
              title={title}
              onPress={() => navigation.navigate(screen, isOwn && { id: member.id })}
            />
          ))}
          <Row icon="logout" tone="red" title={<Text color="red">Sign out</Text>} onPress={signOut} isLast />
        </Card>
        <Text variant="caption" style={tw`text-center`}>
          Place data from GeoNames (geonames.org), under CC BY 4.0
        </Text>
      </Scroller>
    </Screen>
  );
}
