import { format } from 'date-fns/format';
import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { HISTORY_LABELS } from '#rules/settlementStatus';
import { tw } from '../../../styles/theme';
import Card from '../../common/Card';
import IconDisc from '../../common/IconDisc';
import Text from '../../common/Text';
import { STATUS_LOOKS } from '../settlementLooks';
import ShowMore from '../ShowMore';
import ChangeLines from './ChangeLines';
import Quote from './Quote';

const LOOKS = {
  reply: { tone: 'blue', icon: 'reply-outline' },
  issue: STATUS_LOOKS.issued,
  dispute: STATUS_LOOKS.disputed,
  approve: STATUS_LOOKS.approved,
  pay: STATUS_LOOKS.paid,
};

function HistoryEvent({ event, isFirstEver }) {
  const { action, at, member_name, revision, net, note, lines = [], changes } = event;
  const facts = [format(at, 'MMM d, yyyy, HH:mm'), changes && `revision ${revision}`, `net ${formatMoney(net)}`];
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`items-center`}>
        <IconDisc {...(LOOKS[action] ?? STATUS_LOOKS.draft)} size={28} />
        {!isFirstEver && <View style={tw`w-0.5 flex-1 bg-line`} />}
      </View>
      <View style={tw.style('flex-1 gap-2', !isFirstEver && 'pb-4')}>
        <View>
          <Text variant="small">
            {HISTORY_LABELS[action]} by {member_name}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        {Boolean(note) && <Quote note={note} />}
        {lines.length > 0 && (
          <Text variant="caption" numberOfLines={4}>
            About: {lines.map(({ label }) => label).join('; ')}
          </Text>
        )}
        {changes && <ChangeLines changes={changes} />}
      </View>
    </View>
  );
}

/** Who did what and when, latest first. */
export default function HistoryCard({ history }) {
  return (
    <Card title="History">
      <View>
        <ShowMore records={[...history.entries()].reverse()} first={6}>
          {([index, event]) => <HistoryEvent key={index} event={event} isFirstEver={index === 0} />}
        </ShowMore>
      </View>
    </Card>
  );
}
