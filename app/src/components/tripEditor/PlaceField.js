import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { suggestPlaces } from '#rules/places/suggestPlaces';
import { tw } from '../../styles/theme';
import Chips from '../common/Chips';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ChoiceSheet from '../forms/ChoiceSheet';
import Field from '../forms/Field';
import { ZONE_OPTIONS, zoneName } from './zoneOptions';

function ZoneChoice({ place, address, canLookUp, zone: { field, fieldState } }) {
  const [isOpen, setIsOpen] = useState(false);
  const foundAs = place.label && place.label !== address.trim() ? `${place.label} · ` : '';
  const unknown = canLookUp ? 'Not a place we know.' : 'Places have not loaded yet.';
  const text = place.time_zone ? `${foundAs}${zoneName(place.time_zone)} time` : unknown;
  const color = fieldState.error ? 'red' : place.time_zone ? 'muted' : 'amber';
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={tw`min-h-12 flex-row items-center gap-2`}>
        <Icon name={place.time_zone ? 'earth' : 'map-marker-question-outline'} size={18} color={color} />
        <Text variant="small" color={color} role={fieldState.error ? 'alert' : undefined} style={tw`flex-1`}>
          {fieldState.error?.message ?? text}
        </Text>
        <Text variant="label" color="action">
          {place.time_zone ? 'Change zone' : 'Choose zone'}
        </Text>
      </Touchable>
      <ChoiceSheet
        visible={isOpen}
        title="Time zone"
        options={ZONE_OPTIONS}
        value={place.time_zone}
        onChoose={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** A stop's address over one line that offers places, or names the zone. It keeps its height, so nothing jumps. */
export default function PlaceField({ form, path, stop, place, recents, gazetteer }) {
  const zone = useController({ control: form.control, name: `${path}.time_zone` });
  const suggestions = stop.known?.address === stop.address ? [] : suggestPlaces(stop.address, recents, gazetteer);
  const hasText = stop.address.trim() !== '';
  const goToTime = () => form.setFocus(`${path}.appt_from`);

  // A recent place brings its zone along, which may have been chosen by hand.
  function type(address, known = recents.find((recent) => recent.place.address === address)?.place) {
    if (known) form.setValue(`${path}.known`, { ...stop.known, ...known });
    if (stop.time_zone && (known || gazetteer?.resolve(address))) form.setValue(`${path}.time_zone`, null);
    form.setValue(`${path}.address`, address);
    const faulty = [`${path}.address`, `${path}.time_zone`].filter((name) => form.getFieldState(name).invalid);
    if (faulty.length > 0) form.clearErrors(faulty);
  }

  function choose(chosen) {
    type(chosen.address, chosen);
    goToTime();
  }

  return (
    <View style={tw`-mb-2`}>
      <Field
        form={form}
        name={`${path}.address`}
        label="Place"
        placeholder="City, ZIP or address"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChange={(address) => type(address)}
        onSubmitEditing={() =>
          hasText && suggestions.length > 0 && !place.time_zone ? choose(suggestions[0]) : goToTime()
        }
      />
      <View style={tw`min-h-12 justify-center`}>
        {suggestions.length > 0 && (
          <View style={tw`-mx-4`}>
            <Chips
              isScrolling
              label="Suggested places"
              options={suggestions.map(({ address }) => ({ value: address, label: address }))}
              value={place.label}
              onChange={(address) => choose(suggestions.find((each) => each.address === address))}
            />
          </View>
        )}
        {hasText && (suggestions.length === 0 || zone.fieldState.error || stop.time_zone) && (
          <ZoneChoice place={place} address={stop.address} canLookUp={Boolean(gazetteer)} zone={zone} />
        )}
        {!hasText && suggestions.length === 0 && <Text variant="caption">Places are suggested as you type.</Text>}
      </View>
    </View>
  );
}
