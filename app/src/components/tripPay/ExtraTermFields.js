import { View } from 'react-native';
import { DEFAULT_FREE_MINUTES } from '#rules/detention';
import { tw } from '../../styles/theme';
import Field from '../forms/Field';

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
    <View style={tw`flex-row flex-wrap gap-3`}>
      {Object.entries(EXTRA_TERMS).map(([name, { unset = 'None', ...input }]) => (
        <Field
          key={name}
          form={form}
          name={name}
          inputMode="decimal"
          placeholder={String(inherited[name] ?? unset)}
          style={tw`grow basis-2/5`}
          {...input}
        />
      ))}
    </View>
  );
}
