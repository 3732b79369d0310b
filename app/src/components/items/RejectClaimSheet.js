import { claimAnswerSchema } from '#rules/schemas/itemSchemas';
import { useFormGuard } from '../../utils/useLeaveGuard';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Sheet from '../common/Sheet';
import Field from '../forms/Field';
import SubmitBar from '../forms/SubmitBar';

export default function RejectClaimSheet({ visible, onClose, onReject }) {
  const form = useSchemaForm({
    schema: claimAnswerSchema,
    defaultValues: { note: '' },
    async onSubmit(answer) {
      await onReject(answer);
      form.reset();
      onClose();
    },
  });
  useFormGuard(form);
  return (
    <Sheet
      visible={visible}
      title="Reject this claim"
      onClose={onClose}
      footer={<SubmitBar form={form} title="Reject claim" variant="danger" />}
    >
      <Field form={form} name="note" label="Reason (optional)" hint="The driver sees this." multiline />
    </Sheet>
  );
}
