import { tw } from '../../styles/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Labelled, { inputBox } from './Labelled';

/** Looks like an input, and opens a picker. */
export default function PickerBox({
  label,
  text,
  placeholder = 'Choose',
  icon,
  error,
  hint,
  style,
  onPress,
  disabled,
}) {
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <Touchable
        label={`${label}: ${text ?? placeholder}`}
        onPress={onPress}
        disabled={disabled}
        style={[inputBox(error), tw`flex-row items-center gap-2`]}
      >
        <Text color={text ? 'ink' : 'hint'} numberOfLines={1} style={tw`flex-1`}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Labelled>
  );
}
