import { formatMoney } from '#rules/money';
import Card from '../../common/Card';
import Text from '../../common/Text';
import ValueLine from '../../common/ValueLine';
import ChangeLines from './ChangeLines';
import Quote from './Quote';

/** What the office has changed and said since the driver last spoke. `revised` comes from `latestChanges`. */
export default function RevisionCard({ revised, history }) {
  const { since_revision, net_before, net_after, changes } = revised;
  const notes = history.filter(({ revision, note }) => note && revision > since_revision);
  return (
    <Card title="What changed" aside={<Text variant="caption">since revision {since_revision}</Text>}>
      {notes.map(({ revision, member_name, note }) => (
        <Quote key={revision} tone="blue" by={member_name} note={note} />
      ))}
      <ChangeLines changes={changes} />
      {changes.length > 0 ? (
        <ValueLine isTotal label="Net" value={`${formatMoney(net_before)} → ${formatMoney(net_after)}`} />
      ) : (
        <Text variant="small" color="muted">
          No figure has changed.
        </Text>
      )}
    </Card>
  );
}
