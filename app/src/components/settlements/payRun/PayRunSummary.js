import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { totalDue } from '#rules/settlementList';
import { tw } from '../../../styles/theme';
import Chips from '../../common/Chips';
import StatTiles from '../../common/StatTiles';
import Text from '../../common/Text';

const needsALook = ({ flags, status }) => flags.length > 0 || status === 'disputed';

/** The period's totals, and quick ways to select. */
export default function PayRunSummary({ settlements, selected, onSelect }) {
  const unpaid = settlements.filter(({ status }) => status !== 'paid');
  const clear = unpaid.filter((settlement) => !needsALook(settlement));
  const tiles = [
    { label: 'Still to pay', icon: 'cash', value: formatMoney(totalDue(unpaid)) },
    {
      label: 'Need a look',
      icon: 'flag',
      tone: 'amber',
      value: `${unpaid.length - clear.length} of ${settlements.length}`,
    },
  ];
  const groups = { None: [], 'All unpaid': unpaid, Unflagged: clear };
  const isSelected = (group) => group.length === selected.length && group.every((each) => selected.includes(each));
  return (
    <>
      <StatTiles isRaised tiles={tiles} />
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        <Text variant="small" color="muted">
          Select
        </Text>
        <Chips
          label="Select"
          options={Object.keys(groups).map((label) => ({ value: label, label }))}
          value={Object.keys(groups).find((label) => isSelected(groups[label]))}
          onChange={(label) => onSelect(groups[label])}
        />
      </View>
    </>
  );
}
