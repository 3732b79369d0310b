import Sheet from '../common/Sheet';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';

/** A member or a unit, for someone who may read it but not edit it. `facts` are values by label. */
export default function RecordSheet({ facts, ...sheet }) {
  return (
    <Sheet {...sheet}>
      {Object.entries(facts).map(([label, value]) => (
        <ValueLine key={label} label={label} value={value || '—'} />
      ))}
      <Text variant="caption">A company admin can change these.</Text>
    </Sheet>
  );
}
