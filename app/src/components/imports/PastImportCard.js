import { View } from 'react-native';
import { dayOf, formatDay } from '#rules/days';
import { formatMoney } from '#rules/money';
import { formatPeriod } from '#rules/payWeek';
import { useMemberName } from '../../store/recordHooks';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Text from '../common/Text';
import ValueLine from '../common/ValueLine';
import { chargeCount } from './chargeCount';
import { useUndoImport } from './useUndoImport';

export default function PastImportCard({ record, onUndone }) {
  const [undo, isUndoing] = useUndoImport(record, onUndone);
  const author = useMemberName(record.created_by);
  const period = formatPeriod({ period_start: record.first_day, period_end: record.last_day });
  return (
    <Card style={tw`gap-0 pb-1`}>
      <ValueLine
        label={record.filename}
        detail={`${chargeCount(record.item_count)} · ${period}`}
        value={formatMoney(record.amount)}
      />
      <View style={tw`min-h-12 flex-row items-center gap-2`}>
        <Text variant="caption" style={tw`flex-1`}>
          Imported {formatDay(dayOf(new Date(record.created_at)))}
          {author && ` by ${author}`}
        </Text>
        {record.can_undo ? (
          <Button
            variant="dangerLink"
            title="Undo"
            label={`Undo ${record.filename}`}
            isBusy={isUndoing}
            onPress={undo}
          />
        ) : (
          <Pill text="In a settlement" />
        )}
      </View>
    </Card>
  );
}
