import { tw } from '../../../styles/theme';
import Button from '../../common/Button';

export default function TickAll({ noun, lines, onTick }) {
  if (lines.length < 2) return null;
  const isFull = lines.every(({ isTicked }) => isTicked);
  const title = isFull ? 'Untick all' : 'Tick all';
  return (
    <Button
      variant="link"
      title={title}
      label={`${title} ${noun}`}
      onPress={() => onTick(lines, !isFull)}
      style={tw`-my-2 -mr-2`}
    />
  );
}
