import { useMemo, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { dayOf } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { recentPlaces } from '#rules/places/suggestPlaces';
import { blankStopValues } from '#rules/tripForm/stopValues';
import { useCollection } from '../../store/recordHooks';
import { useIsPainted } from '../../utils/useIsPainted';
import Button from '../common/Button';
import Notice from '../common/Notice';
import ChoiceSheet from '../forms/ChoiceSheet';
import StopCard from './StopCard';
import { STOP_TYPE_OPTIONS } from './stopTypeOptions';

const OPEN_UP_TO = 3;

/** A pickup follows the other pickups, a delivery goes last, and any other stop goes before the last one. */
function placeFor(type, stops) {
  if (type === 'pickup') return stops.findLastIndex((stop) => stop.type === 'pickup') + 1;
  return type === 'delivery' ? stops.length : Math.max(0, stops.length - 1);
}

function MissingStop({ form }) {
  const { errors } = useFormState({ control: form.control, name: 'stops' });
  const message = errors.stops?.root?.message ?? errors.stops?.message;
  return Boolean(message) && <Notice tone="red" text={message} />;
}

export default function StopList({ form, saved }) {
  const { fields, insert, move, remove } = useFieldArray({ control: form.control, name: 'stops' });
  const [isChoosing, setIsChoosing] = useState(false);
  const [removed, setRemoved] = useState(null);
  const isPainted = useIsPainted();
  const trips = useCollection('trips');
  const recents = useMemo(() => recentPlaces(trips), [trips]);

  function add(type) {
    const stops = form.getValues('stops');
    const index = placeFor(type, stops);
    setRemoved(null);
    insert(index, blankStopValues(type, stops[index - 1]?.from_day ?? dayOf(new Date())), { shouldFocus: false });
  }

  function removeAt(index) {
    const stop = form.getValues(`stops.${index}`);
    setRemoved(stop.address ? { index, stop } : null);
    remove(index);
  }

  function putBack() {
    insert(Math.min(removed.index, fields.length), removed.stop, { shouldFocus: false });
    setRemoved(null);
  }

  const isVisited = ({ known }) => saved.stops.some((stop) => stop.id === known?.id && stop.arrived_at);
  const isFull = fields.length >= LIMITS.stopsPerTrip;
  return (
    <>
      {fields.slice(0, isPainted ? fields.length : 1).map((stop, index) => (
        <StopCard
          key={stop.id}
          form={form}
          index={index}
          recents={recents}
          startsOpen={fields.length <= OPEN_UP_TO || !stop.appt_from}
          isVisited={isVisited(stop)}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onMoveDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
          onRemove={() => removeAt(index)}
        />
      ))}
      {removed && <Notice text={`Removed ${removed.stop.address}`} action={{ title: 'Undo', onPress: putBack }} />}
      <MissingStop form={form} />
      <Button
        title={isFull ? `A trip has at most ${LIMITS.stopsPerTrip} stops` : 'Add stop'}
        icon="plus"
        variant="secondary"
        disabled={isFull}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        visible={isChoosing}
        title="Add stop"
        options={STOP_TYPE_OPTIONS}
        onChoose={add}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
