import { useController } from 'react-hook-form';
import { ENTERABLE_KINDS, KIND_LABELS, USUALLY_DEDUCTED } from '#rules/items';
import Field from '../forms/Field';
import Select from '../forms/Select';
import { KIND_ICONS } from './kindIcons';
import SignedAmountBox, { withSign } from './SignedAmountBox';

const KIND_OPTIONS = [...new Set([...USUALLY_DEDUCTED, 'bonus', 'reimbursement', 'layover', ...ENTERABLE_KINDS])].map(
  (kind) => ({ value: kind, label: KIND_LABELS[kind], icon: KIND_ICONS[kind] }),
);

/** The default values of these fields. */
export const blankItemFields = (kind) => ({ kind, amount: withSign('', USUALLY_DEDUCTED.includes(kind)), memo: '' });

/** The kind, amount and memo that an item, a recurring item and a typed line share. */
export default function ItemFields({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'kind' });

  function chooseKind(kind) {
    if (kind === field.value) return;
    field.onChange(kind);
    form.setValue('amount', withSign(form.getValues('amount'), USUALLY_DEDUCTED.includes(kind)));
  }

  return (
    <>
      <Select
        label="Kind"
        options={KIND_OPTIONS}
        value={field.value}
        onChange={chooseKind}
        error={fieldState.error?.message}
      />
      <Field form={form} name="amount" as={SignedAmountBox} label="Amount" placeholder="0.00" />
      <Field form={form} name="memo" label="Memo (optional)" hint="The driver sees this on the settlement." />
    </>
  );
}
