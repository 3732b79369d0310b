import { pick } from '#rules/objects';
import { typedLineSchema } from '#rules/schemas/itemSchemas';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import Sheet from '../../common/Sheet';
import SubmitBar from '../../forms/SubmitBar';
import ItemFields, { blankItemFields } from '../../items/ItemFields';

/** Types a line into the settlement, or changes one. A new `line` has only its id. */
export default function LineSheet({ line, onSave, ...sheet }) {
  const isNew = !line.kind;
  const form = useSchemaForm({
    schema: typedLineSchema,
    defaultValues: { ...blankItemFields('fuel'), ...pick(line, Object.keys(typedLineSchema.shape)) },
    onSubmit(typed) {
      onSave(typed);
      sheet.onClose();
    },
  });
  return (
    <Sheet
      {...sheet}
      title={isNew ? 'New line' : 'Edit line'}
      footer={<SubmitBar form={form} title={isNew ? 'Add line' : 'Change line'} />}
    >
      <ItemFields form={form} />
    </Sheet>
  );
}
