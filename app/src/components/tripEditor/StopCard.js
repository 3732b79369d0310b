import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { placeOfStop } from '#rules/tripForm/stopValues';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import ChipChoice from '../forms/ChipChoice';
import DateBox from '../forms/DateBox';
import Field from '../forms/Field';
import Disclosure from './Disclosure';
import PlaceField from './PlaceField';
import StopHeader from './StopHeader';
import { STOP_TYPE_OPTIONS } from './stopTypeOptions';
import { useGazetteer } from './useGazetteer';
import { useHasError } from './useHasError';
import WindowFields from './WindowFields';

export default function StopCard({ form, index, recents, startsOpen, ...header }) {
  const path = `stops.${index}`;
  const stop = useWatch({
    control: form.control,
    name: path,
    compute: (values) => values && { ...values, notes: null },
  });
  const gazetteer = useGazetteer();
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (useHasError(form, [path]) && !isOpen) setIsOpen(true);
  // The last stop's values go a moment before its card does.
  if (!stop) return null;

  const place = placeOfStop(stop, gazetteer);
  return (
    <Card isFlush role="group" aria-label={`Stop ${index + 1}`}>
      <StopHeader
        {...header}
        stop={stop}
        zone={place.time_zone}
        number={index + 1}
        isOpen={isOpen}
        onToggle={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={tw`gap-3 px-4 pb-3`}>
          <PlaceField form={form} path={path} stop={stop} place={place} recents={recents} gazetteer={gazetteer} />
          <WindowFields form={form} index={index} zone={place.time_zone} />
          <Disclosure form={form} names={[`${path}.notes`, `${path}.to_day`]} title="Notes, type and closing day">
            <Field
              form={form}
              name={`${path}.notes`}
              label="Notes"
              placeholder="Door, contact, pickup number"
              multiline
            />
            <Field form={form} name={`${path}.type`} as={ChipChoice} label="Type" options={STOP_TYPE_OPTIONS} />
            <Field
              form={form}
              name={`${path}.to_day`}
              as={DateBox}
              label="Closing day"
              hint="For a window that runs past midnight."
              isClearable
            />
          </Disclosure>
        </View>
      )}
    </Card>
  );
}
