import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { tw } from '../../styles/theme';
import { useIsWide } from '../../utils/useIsWide';
import { usePayWeeks } from '../../utils/usePayWeeks';
import Chips from '../common/Chips';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';

/** A form's `period_start` and `period_end`, with the two usual weeks a tap away. */
export default function PeriodFields({ form, fault }) {
  const isWide = useIsWide();
  const { lastWeek, thisWeek } = usePayWeeks();
  const [start, end] = useWatch({ control: form.control, name: ['period_start', 'period_end'] });
  const options = [
    { value: 'last', label: 'Last week', week: lastWeek },
    { value: 'this', label: 'This week', week: thisWeek },
  ];
  const chosen = options.find(({ week }) => week.period_start === start && week.period_end === end);

  function choose(value) {
    const { week } = options.find((option) => option.value === value);
    for (const [name, day] of Object.entries(week))
      form.setValue(name, day, { shouldDirty: true, shouldValidate: true });
  }

  const dateField = (name, label) => (
    <Field form={form} name={name} as={DateBox} label={label} error={fault?.[name]} style={tw`min-w-38 flex-1`} />
  );
  return (
    <View style={isWide && tw`flex-row items-start gap-3 pb-2`}>
      <View style={tw.style('flex-row flex-wrap gap-3', isWide && 'flex-1')}>
        {dateField('period_start', 'From')}
        {dateField('period_end', 'To')}
      </View>
      <View style={isWide ? tw`pt-6` : tw`pt-1`}>
        <Chips label="Pay week" options={options} value={chosen?.value} onChange={choose} />
      </View>
    </View>
  );
}
