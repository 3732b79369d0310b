import { formatMoney, negateMoney } from '#rules/money';
import Button from '../common/Button';
import Card from '../common/Card';
import MoneySummary from '../common/MoneySummary';
import Notice from '../common/Notice';
import Scroller from '../common/Scroller';
import Text from '../common/Text';
import { chargeCount } from './chargeCount';
import ImportSteps from './ImportSteps';
import { useUndoImport } from './useUndoImport';

export default function SavedStep({ saved: { record, unmatched }, onRestart }) {
  const [undo, isUndoing] = useUndoImport(record, onRestart);
  return (
    <Scroller>
      <ImportSteps step="saved" />
      <Card title="Import saved">
        <MoneySummary label={chargeCount(record?.item_count ?? 0)} amount={record?.amount ?? '0.00'} />
        <Text variant="small" color="muted">
          Each charge now waits for its driver’s next settlement, and your answers are remembered.
        </Text>
        {unmatched.count > 0 && (
          <Notice
            tone="amber"
            text={`Not saved: ${chargeCount(unmatched.count)} with no driver (${formatMoney(negateMoney(unmatched.amount))}). Import the file again to assign one. Nothing is charged twice.`}
          />
        )}
        <Button variant="secondary" icon="file-upload-outline" title="Import another file" onPress={onRestart} />
        {record && <Button variant="dangerLink" title="Undo" isBusy={isUndoing} onPress={undo} />}
      </Card>
    </Scroller>
  );
}
