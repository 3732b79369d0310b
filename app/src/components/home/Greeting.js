import { View } from 'react-native';
import { readableColumn, tw } from '../../styles/theme';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function salutation(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function Greeting({ name, now, onSeeProfile, onSeeTrips }) {
  return (
    <View style={[readableColumn, tw`flex-row items-center gap-3 py-3 pr-2 pl-4`]}>
      <Touchable label="Your profile" onPress={onSeeProfile}>
        <Avatar name={name} size={48} isRinged />
      </Touchable>
      <View style={tw`flex-1`}>
        <Text variant="small" color="muted">
          {salutation(now)}
        </Text>
        <Text variant="title" role="heading" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <IconButton icon="magnify" tone="green" label="Find a trip" onPress={onSeeTrips} />
    </View>
  );
}
