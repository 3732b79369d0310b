import { unstable_createElement as createElement } from 'react-native-web';
import { tw } from '../../styles/theme';
import Labelled, { inputBox } from './Labelled';

export default function DateBox({ value, onChange, hasTime, label, error, hint, style, disabled }) {
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      {createElement('input', {
        type: hasTime ? 'datetime-local' : 'date',
        'aria-label': label,
        // A four-digit maximum makes the browser move on after the year's fourth digit.
        max: hasTime ? '2199-12-31T23:59' : '2199-12-31',
        value: value ?? '',
        disabled,
        onChange: (event) => onChange(event.target.value || null),
        style: [inputBox(error), tw`w-full border-solid font-body text-base text-ink`, { boxSizing: 'border-box' }],
      })}
    </Labelled>
  );
}
