import Chips from '../common/Chips';
import Labelled from './Labelled';

export default function ChipChoice({ label, error, hint, style, options, value, onChange }) {
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
