import { TextInput } from 'react-native';
import { palette, tw } from '../../styles/theme';
import Labelled, { inputBox } from './Labelled';

/** Give numbers `inputMode="decimal"` or `"numeric"`. */
export default function TextBox({ label, value, onChange, error, hint, style, inputRef, ...props }) {
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        placeholderTextColor={palette.hint}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[inputBox(error), tw.style('py-2 font-body text-[16px] text-ink', props.multiline && 'min-h-24')]}
        {...props}
      />
    </Labelled>
  );
}
