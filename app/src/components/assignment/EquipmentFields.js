import { View } from 'react-native';
import { useEquipment } from '../../store/recordHooks';
import { tw } from '../../styles/theme';
import Field from '../forms/Field';
import Select from '../forms/Select';
import { useWithChosen } from './useWithChosen';

function UnitField({ form, name, label, units, warningsFor }) {
  const detailOf = (unit) =>
    warningsFor?.(name, unit)
      .map(({ message }) => message)
      .join('. ');
  const options = [
    { value: null, label: 'None' },
    ...units.map((unit) => ({ value: unit.id, label: unit.unit, detail: detailOf(unit) })),
  ];
  return (
    units.length > 0 && <Field form={form} name={name} as={Select} label={label} options={options} style={tw`flex-1`} />
  );
}

/** The truck and trailer, where the company has any. With `warningsFor`, each choice says what speaks against it. */
export default function EquipmentFields(props) {
  const trucks = useWithChosen(useEquipment('trucks'), 'trucks', props.form.getValues('truck_id'));
  const trailers = useWithChosen(useEquipment('trailers'), 'trailers', props.form.getValues('trailer_id'));
  if (trucks.length + trailers.length === 0) return null;
  return (
    <View style={tw`flex-row gap-3`}>
      <UnitField {...props} name="truck_id" label="Truck" units={trucks} />
      <UnitField {...props} name="trailer_id" label="Trailer" units={trailers} />
    </View>
  );
}
