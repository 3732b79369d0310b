import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { readableColumn, tw } from '../../styles/theme';
import IconButton from './IconButton';
import Text from './Text';

export default function ScreenHeader({ title, subtitle, action, hasBack }) {
  const navigation = useNavigation();
  return (
    <View style={[readableColumn, tw.style('min-h-14 flex-row items-center pr-2', hasBack ? 'pl-1' : 'pl-4')]}>
      {hasBack && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      <View style={tw`flex-1 py-1`}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {action && <IconButton tone="green" {...action} />}
    </View>
  );
}
