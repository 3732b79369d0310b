import Pill from '../../common/Pill';
import FlagPills from '../FlagPills';

const SOURCE_LABELS = { recurring: 'Recurring', import: 'Imported', claim: 'Claim', carried: 'Must be taken' };

/** What a clerk should know about a trip or an item before taking it. */
export default function LinePills({ line, disputedIds }) {
  const isDisputed = [line, ...(line.extras ?? [])].some(({ id }) => disputedIds.includes(id));
  const pills = [
    isDisputed && { text: 'Disputed line', tone: 'red' },
    line.older && !line.required && { text: 'Before this period', tone: 'blue' },
    SOURCE_LABELS[line.source] && { text: SOURCE_LABELS[line.source] },
  ].filter(Boolean);
  return (
    <FlagPills flags={line.flags}>
      {pills.length > 0 && pills.map((pill) => <Pill key={pill.text} {...pill} />)}
    </FlagPills>
  );
}
