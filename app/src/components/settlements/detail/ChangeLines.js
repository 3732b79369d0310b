import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { tw } from '../../../styles/theme';
import Icon from '../../common/Icon';
import ValueLine from '../../common/ValueLine';
import ShowMore from '../ShowMore';

/** "a → b", or the one of them that there is. */
const fromTo = (...values) => [...new Set(values.filter(Boolean))].join(' → ');

function lookOf({ before, after }) {
  if (!before) return { verb: 'Added', icon: 'plus-circle-outline', color: 'action' };
  if (!after) return { verb: 'Removed', icon: 'minus-circle-outline', color: 'red' };
  return { verb: 'Changed', icon: 'pencil-circle-outline', color: 'blue' };
}

export default function ChangeLines({ changes }) {
  return (
    <ShowMore records={changes} first={8}>
      {(change) => {
        const { verb, icon, color } = lookOf(change);
        const sides = [change.before, change.after].filter(Boolean);
        return (
          <View key={change.id} style={tw`flex-row gap-2`}>
            <Icon name={icon} size={20} color={color} />
            <View style={tw`flex-1`}>
              <ValueLine
                label={`${verb}: ${fromTo(...sides.map(({ label }) => label))}`}
                detail={fromTo(...sides.map(({ detail }) => detail))}
                value={fromTo(...sides.map(({ amount }) => amount && formatMoney(amount))).replace('→ ', '→\u00A0')}
                color={change.after ? 'ink' : 'hint'}
              />
            </View>
          </View>
        );
      }}
    </ShowMore>
  );
}
