import { useEquipment } from '../../store/recordHooks';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';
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
  return <Field form={form} name={name} as={Select} label={label} options={options} />;
}

/** The truck and trailer, where the company has any. With `warningsFor`, each choice says what speaks against it. */
export default function EquipmentFields(props) {
  const trucks = useWithChosen(useEquipment('trucks'), 'trucks', props.form.getValues('truck_id'));
  const trailers = useWithChosen(useEquipment('trailers'), 'trailers', props.form.getValues('trailer_id'));
  if (trucks.length + trailers.length === 0) return null;
  return (
    <FieldRow>
      {trucks.length > 0 && <UnitField {...props} name="truck_id" label="Truck" units={trucks} />}
      {trailers.length > 0 && <UnitField {...props} name="trailer_id" label="Trailer" units={trailers} />}
    </FieldRow>
  );
}
