import { View } from 'react-native';
import { tw } from '../../styles/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Text from './Text';

/** `action` is a Button's props. */
export default function BlankSlate({ icon, title, hint, action }) {
  return (
    <View style={tw`grow items-center justify-center gap-2 px-4 py-10`}>
      <IconDisc icon={icon} tone="grey" size={72} style={tw`mb-2`} />
      <Text variant="heading" style={tw`text-center`}>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color="muted" style={tw`max-w-sm text-center`}>
          {hint}
        </Text>
      )}
      {action && <Button style={tw`mt-3`} {...action} />}
    </View>
  );
}
