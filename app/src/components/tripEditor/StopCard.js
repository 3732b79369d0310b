import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatDay } from '#rules/days';
import { day } from '#rules/schemas/fields';
import { placeOfStop } from '#rules/tripForm/stopValues';
import { tw } from '../../styles/theme';
import Card from '../common/Card';
import PlaceField from './PlaceField';
import StopExtras from './StopExtras';
import StopHeader from './StopHeader';
import { useGazetteer } from './useGazetteer';
import { useHasError } from './useHasError';
import WindowFields from './WindowFields';
import { zoneName } from './zoneOptions';

/** When the stop opens, and where it is if it is folded. */
function summaryOf({ address, from_day, appt_from }, zone, isOpen) {
  const date = day.safeParse(from_day).success && formatDay(from_day, 'EEE MMM d');
  const time = appt_from && `${appt_from} ${zoneName(zone) ?? ''}`;
  const when = [date, time].filter(Boolean).join(', ');
  return isOpen ? when : `${address}\n${when}`;
}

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
        type={stop.type}
        summary={summaryOf(stop, place.time_zone, isOpen)}
        number={index + 1}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && (
        <View style={tw`gap-3 px-4 pb-3`}>
          <PlaceField form={form} path={path} stop={stop} place={place} recents={recents} gazetteer={gazetteer} />
          <WindowFields form={form} index={index} zone={place.time_zone} />
          <StopExtras form={form} path={path} />
        </View>
      )}
    </Card>
  );
}
