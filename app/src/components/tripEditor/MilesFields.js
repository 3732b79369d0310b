import { View } from 'react-native';
import { suggestMiles } from '#rules/miles';
import { formatCount } from '#rules/money';
import { useCollection } from '../../store/recordHooks';
import { tw } from '../../styles/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import Field from '../forms/Field';
import FieldRow from '../forms/FieldRow';
import { useTripPreview } from './TripPreview';

function Suggestion({ form, kind }) {
  const { trip } = useTripPreview();
  const suggested = suggestMiles(trip, useCollection('trips'));
  const [name, miles] = [`${kind}_miles`, suggested[kind]];
  if (!miles) return null;
  const isTaken = miles === trip[name];
  return (
    <>
      {!isTaken && (
        <Button
          title={`Use ${formatCount(miles)}`}
          label={`Use ${formatCount(miles)} ${kind} miles`}
          variant="secondary"
          onPress={() => form.setValue(name, String(miles), { shouldValidate: form.getFieldState(name).invalid })}
          style={tw`px-2`}
        />
      )}
      <Text variant="caption" numberOfLines={3}>
        {kind === 'empty' ? `Estimate from ${suggested.emptyFrom.address}` : 'Estimate, not a routed distance'}
      </Text>
    </>
  );
}

export default function MilesFields({ form }) {
  const column = (kind, label) => (
    <View style={tw`gap-2`}>
      <Field form={form} name={`${kind}_miles`} label={label} placeholder="0" inputMode="numeric" />
      <Suggestion form={form} kind={kind} />
    </View>
  );
  return (
    <Card title="Miles">
      <FieldRow>
        {column('loaded', 'Loaded miles')}
        {column('empty', 'Empty miles')}
      </FieldRow>
    </Card>
  );
}
