import { View } from 'react-native';
import { toggled } from '#rules/objects';
import { disputeSchema } from '#rules/schemas/settlementSchemas';
import { settlementLines } from '#rules/settlementChanges';
import { actOn } from '../../../store/settlementHooks';
import { tw } from '../../../styles/theme';
import { showDone } from '../../../utils/toasts';
import { useFormGuard } from '../../../utils/useLeaveGuard';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import Sheet from '../../common/Sheet';
import Field from '../../forms/Field';
import Labelled from '../../forms/Labelled';
import SubmitBar from '../../forms/SubmitBar';
import MoneyLine from '../MoneyLine';
import ShowMore from '../ShowMore';
import TickRow from '../TickRow';

function LinePicker({ settlement, value: ids, onChange, label, error }) {
  const toggle = (id) => onChange(toggled(ids, id));
  return (
    <Labelled label={label} error={error}>
      <View style={tw`-mx-4`}>
        <ShowMore records={settlementLines(settlement)}>
          {({ id, ...line }) => (
            <TickRow key={id} isTicked={ids.includes(id)} onToggle={() => toggle(id)}>
              <MoneyLine {...line} />
            </TickRow>
          )}
        </ShowMore>
      </View>
    </Labelled>
  );
}

export default function DisputeSheet({ settlement, ...sheet }) {
  const form = useSchemaForm({
    schema: disputeSchema,
    defaultValues: { note: '', line_ids: [] },
    async onSubmit({ note, line_ids }) {
      // The office may have taken a ticked line out while this was being written.
      const stillThere = settlementLines(settlement).filter(({ id }) => line_ids.includes(id));
      await actOn(settlement, 'dispute', { note, line_ids: stillThere.map(({ id }) => id) });
      form.reset();
      sheet.onClose();
      showDone('Sent to the office');
    },
  });
  useFormGuard(form);
  return (
    <Sheet {...sheet} title="Dispute this settlement" footer={<SubmitBar form={form} title="Send dispute" />}>
      <Field form={form} name="note" label="What is wrong?" multiline />
      <Field form={form} name="line_ids" as={LinePicker} label="Which lines? (optional)" settlement={settlement} />
    </Sheet>
  );
}
