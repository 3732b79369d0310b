import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { isOpen } from '#rules/imports/importChoices';
import { KIND_LABELS } from '#rules/items';
import { formatMoney } from '#rules/money';
import { useMemberName } from '../../store/recordHooks';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';

export const ROW_STATES = {
  new: { text: 'New', tone: 'green' },
  unmatched: { text: 'No driver', tone: 'amber' },
  duplicate: { text: 'Duplicate', tone: 'blue' },
  skipped: { text: 'Skipped', tone: 'grey' },
  invalid: { text: 'Not read', tone: 'red' },
};

const MATCHES = {
  memory: 'Remembered',
  name: 'Matched by name',
  unit: 'Had the truck that day',
  choice: 'Assigned by you',
};

export default function ImportRowCard({ row, holderLabel, onPress }) {
  const driver = useMemberName(row.driver_id);
  const title = [
    `Row ${row.line}`,
    row.date && formatDay(row.date, 'MMM d'),
    KIND_LABELS[row.kind],
    driver ?? holderLabel,
  ];
  return (
    <Card onPress={isOpen(row) ? onPress : undefined} style={tw`gap-2`}>
      <ValueLine
        label={title.filter(Boolean).join(' · ')}
        detail={row.memo}
        value={row.amount && formatMoney(row.amount)}
      />
      <View style={tw`flex-row items-center gap-2`}>
        <Pill {...ROW_STATES[row.state]} />
        <Text variant="caption" color={row.warning && 'amber'} style={tw`flex-1`}>
          {row.reason ?? row.warning ?? MATCHES[row.matched_by]}
        </Text>
        {isOpen(row) && <Icon name="dots-horizontal" />}
      </View>
    </Card>
  );
}
