import { replySchema } from '#rules/schemas/settlementSchemas';
import { actOn } from '../../../store/settlementHooks';
import { showDone } from '../../../utils/toasts';
import { useFormGuard } from '../../../utils/useLeaveGuard';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import Sheet from '../../common/Sheet';
import Field from '../../forms/Field';
import SubmitBar from '../../forms/SubmitBar';
import Quote from './Quote';

export default function ReplySheet({ settlement, ...sheet }) {
  const form = useSchemaForm({
    schema: replySchema,
    defaultValues: { note: '' },
    async onSubmit(reply) {
      await actOn(settlement, 'reply', reply);
      form.reset();
      sheet.onClose();
      showDone('Reply sent');
    },
  });
  useFormGuard(form);
  return (
    <Sheet {...sheet} title="Reply" footer={<SubmitBar form={form} title="Send reply" />}>
      <Quote tone="red" by={settlement.driver_name} note={settlement.dispute_note} />
      <Field
        form={form}
        name="note"
        label="Your reply"
        hint="The figures stay as they are, and the settlement is issued again."
        multiline
      />
    </Sheet>
  );
}
