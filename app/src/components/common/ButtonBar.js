import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Button from './Button';

/** Buttons side by side, each a Button's props and its `action`. The first is the main one, and sits under the thumb. */
export default function ButtonBar({ buttons }) {
  return (
    <View style={tw`flex-row-reverse flex-wrap gap-2`}>
      {buttons.map(({ action, ...button }, index) => (
        <Button
          key={action}
          isLarge
          variant={index === 0 ? 'primary' : 'secondary'}
          style={[tw`px-3`, { flexGrow: index === 0 ? 3 : 1 }]}
          {...button}
        />
      ))}
    </View>
  );
}
