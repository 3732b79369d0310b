import { DEFAULT_FREE_MINUTES } from '#rules/detention';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';

const EXTRA_TERMS = {
  empty_rate: { label: 'Empty pay', hint: '$ an empty mile' },
  surcharge_rate: { label: 'Fuel surcharge', hint: '$ a loaded mile' },
  detention_rate: { label: 'Detention', hint: '$ an hour' },
  detention_free_minutes: {
    label: 'Free time',
    hint: 'Minutes before detention',
    inputMode: 'numeric',
    unset: DEFAULT_FREE_MINUTES,
  },
  stop_rate: { label: 'Stop pay', hint: '$ a pickup or delivery beyond the first two' },
};

export const EXTRA_TERM_NAMES = Object.keys(EXTRA_TERMS);

/** Pay beyond the base rate. A blank field shows what applies in its place, from `inherited`. */
export default function ExtraTermFields({ form, inherited = {} }) {
  return (
    <FieldRow>
      {Object.entries(EXTRA_TERMS).map(([name, { unset = 'None', ...input }]) => (
        <Field
          key={name}
          form={form}
          name={name}
          inputMode="decimal"
          placeholder={String(inherited[name] ?? unset)}
          {...input}
        />
      ))}
    </FieldRow>
  );
}
