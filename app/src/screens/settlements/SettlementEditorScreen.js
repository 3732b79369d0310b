import { useState } from 'react';
import { canWait, isDeduction } from '#rules/items';
import { day as daySchema } from '#rules/schemas/fields';
import BlankSlate from '../../components/common/BlankSlate';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import Pending from '../../components/common/Pending';
import PendingScreen from '../../components/common/PendingScreen';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import Select from '../../components/forms/Select';
import { useDriverOptions } from '../../components/forms/useDriverOptions';
import DisputeCard from '../../components/settlements/detail/DisputeCard';
import ItemTicks from '../../components/settlements/editor/ItemTicks';
import LineSheet from '../../components/settlements/editor/LineSheet';
import NotOfferedCard from '../../components/settlements/editor/NotOfferedCard';
import TripTicks from '../../components/settlements/editor/TripTicks';
import { useSettlementEditor } from '../../components/settlements/editor/useSettlementEditor';
import FlagNotice from '../../components/settlements/FlagNotice';
import PeriodFields from '../../components/settlements/PeriodFields';
import TotalsLine from '../../components/settlements/TotalsLine';
import { platform } from '../../services/platform';
import { useRecord } from '../../store/recordHooks';
import { useHasSynced } from '../../store/sessionHooks';
import { tw } from '../../styles/theme';

const OVERTAKEN = 'Someone changed this settlement while you had it open. Check its lines before you save.';
const PUT_BACK =
  "An unticked charge comes back on the driver's next settlement. To drop it for good, save, then delete it on their page under Drivers.";

const isPutBack = (item) => item.held && !item.isTicked && canWait(item) && isDeduction(item);

function Lines({ editor: { isAskable, periodFault, candidates, sheet, tick }, disputedIds = [], onEdit }) {
  if (!isAskable) {
    const hint = 'Delivered trips and waiting items are then filled in for you.';
    return (
      <BlankSlate
        icon="account-cash-outline"
        title={periodFault ? 'Check the period' : 'Choose a driver'}
        hint={hint}
      />
    );
  }
  if (!sheet) return <Pending error={candidates.error} refetch={candidates.refetch} />;
  return (
    <>
      <TripTicks trips={sheet.trips} disputedIds={disputedIds} onTick={tick} />
      <ItemTicks items={sheet.items} disputedIds={disputedIds} onTick={tick} onEdit={onEdit} />
      {sheet.items.some(isPutBack) && <Notice tone="amber" text={PUT_BACK} />}
      {sheet.fault && <Notice tone="red" text={sheet.fault} />}
      <FlagNotice flags={sheet.flags} />
      <NotOfferedCard trips={candidates.data.not_offered} />
    </>
  );
}

function Editor({ settlement, driverId, day }) {
  const payees = useDriverOptions();
  const editor = useSettlementEditor(settlement, {
    driverId: driverId ?? (payees.length === 1 ? payees[0].value : null),
    day,
  });
  const { form, sheet } = editor;
  const [lineSheet, setLineSheet] = useState(null);
  // A new line that was closed unfinished opens again as it was left.
  const isUnfinished = lineSheet && !sheet?.items.some(({ id }) => id === lineSheet.line.id);
  const openLine = (line = isUnfinished ? lineSheet.line : { id: platform.newId() }) =>
    setLineSheet({ line, visible: true });
  const isRevision = Boolean(settlement) && settlement.status !== 'draft';
  const onlyPayee = payees.length === 1 && payees[0].value === form.getValues('driver_id') ? payees[0] : null;
  const asksForDriver = !settlement && !onlyPayee;
  const summary = (
    <>
      {editor.isOvertaken && <Notice tone="amber" text={OVERTAKEN} action={{ title: 'OK', onPress: editor.catchUp }} />}
      {sheet && <TotalsLine totals={sheet.totals} />}
    </>
  );
  return (
    <FormScreen
      form={form}
      title={settlement ? `Edit settlement ${settlement.number}` : 'New settlement'}
      subtitle={settlement?.driver_name ?? onlyPayee?.label}
      summary={summary}
      submitTitle={isRevision ? 'Save and issue again' : 'Save draft'}
    >
      {settlement && <DisputeCard settlement={settlement} />}
      <Card style={tw`pb-2`}>
        {asksForDriver && <Field form={form} name="driver_id" as={Select} label="Driver" options={payees} />}
        <PeriodFields form={form} fault={editor.periodFault} />
      </Card>
      <Lines editor={editor} disputedIds={settlement?.disputed_line_ids} onEdit={openLine} />
      {isRevision && (
        <Card>
          <Field
            form={form}
            name="note"
            label="Note to the driver"
            hint="They see this with what changed. To mend a trip’s miles: untick it, save, correct it, then tick it again."
            multiline
          />
        </Card>
      )}
      {lineSheet && (
        <LineSheet
          key={lineSheet.line.id}
          {...lineSheet}
          onSave={editor.putLine}
          onClose={() => setLineSheet({ ...lineSheet, visible: false })}
        />
      )}
    </FormScreen>
  );
}

export default function SettlementEditorScreen({ route }) {
  const { id, driverId, day } = route.params ?? {};
  const { data, ...pending } = useRecord('settlements', id);
  const hasSynced = useHasSynced();
  if (id ? data : hasSynced)
    return <Editor settlement={data} driverId={driverId} day={daySchema.safeParse(day).data} />;
  return <PendingScreen title="Settlement" {...pending} />;
}
