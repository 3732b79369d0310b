import { useWatch } from 'react-hook-form';
import ChipChoice from '../forms/ChipChoice';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';
import { RATE_LABELS, RATE_TYPE_OPTIONS } from './termFields';

/** The rate type and the rate, with `children` beside the rate. A blank rate stands for the one in `inherited`. */
export default function RateFields({ form, inherited = {}, children }) {
  const chosenType = useWatch({ control: form.control, name: 'rate_type' });
  const type = chosenType || inherited.rate_type || 'per_mile';
  const inheritedRate = type === inherited.rate_type ? inherited.rate : null;

  // A typed rate belongs to the type that was showing, whichever driver is chosen later.
  function typeRate(rate) {
    form.setValue('rate_type', type);
    form.setValue('rate', rate, { shouldDirty: true, shouldValidate: form.getFieldState('rate').invalid });
  }

  return (
    <>
      <Field form={form} name="rate_type" as={ChipChoice} label="Rate type" options={RATE_TYPE_OPTIONS} value={type} />
      <FieldRow>
        <Field
          form={form}
          name="rate"
          label={RATE_LABELS[type]}
          aria-label="Rate"
          inputMode="decimal"
          placeholder={inheritedRate ?? undefined}
          hint={inheritedRate && "Blank keeps the driver's terms"}
          onChange={typeRate}
        />
        {children}
      </FieldRow>
    </>
  );
}
