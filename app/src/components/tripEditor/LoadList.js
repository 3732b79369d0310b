import { useFieldArray } from 'react-hook-form';
import { LIMITS } from '#rules/limits';
import { loadValuesOf } from '#rules/tripForm/tripValues';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';

export default function LoadList({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'loads' });
  const isFull = fields.length >= LIMITS.loadsPerTrip;
  return (
    <>
      {fields.map(({ id }, index) => {
        const [path, title] = [`loads.${index}`, `Load ${index + 1}`];
        const bin = (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={`Remove load ${index + 1}`}
            onPress={() => remove(index)}
            style={tw`-m-3`}
          />
        );
        return (
          <Card key={id} role="group" aria-label={title} title={title} aside={bin}>
            <Field form={form} name={`${path}.commodity`} label="Commodity" />
            <FieldRow>
              <Field form={form} name={`${path}.weight_lb`} label="Weight (lb)" inputMode="numeric" />
              <Field form={form} name={`${path}.pieces`} label="Pieces" inputMode="numeric" />
            </FieldRow>
            <Field
              form={form}
              name={`${path}.broker_ref`}
              label="Broker reference"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Card>
        );
      })}
      <Button
        title={isFull ? `A trip has at most ${LIMITS.loadsPerTrip} loads` : 'Add load'}
        icon="plus"
        variant="secondary"
        disabled={isFull}
        onPress={() => append(loadValuesOf(null))}
      />
    </>
  );
}
