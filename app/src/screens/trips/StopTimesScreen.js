import { useState } from 'react';
import { Refusal } from '#rules/Refusal';
import { wallTimesSchema } from '#rules/schemas/trackingSchemas';
import { TAP_FIELDS, TAP_LABELS } from '#rules/tracking';
import { formatInZone, fromWallTime, toWallTime } from '#rules/zones';
import Notice from '../../components/common/Notice';
import PendingScreen from '../../components/common/PendingScreen';
import DateBox from '../../components/forms/DateBox';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { withRouteTrip } from '../../components/trips/withRouteTrip';
import { queueCorrection } from '../../store/tripActions';
import { useSchemaForm } from '../../utils/useSchemaForm';

function StopTimesForm({ trip, stop, onSaved }) {
  const zone = stop.time_zone;
  const [taps] = useState(() => Object.entries(TAP_FIELDS).filter(([, field]) => stop[field]));
  const [shown] = useState(() => Object.fromEntries(taps.map(([, field]) => [field, toWallTime(stop[field], zone)])));
  const form = useSchemaForm({
    schema: wallTimesSchema,
    defaultValues: shown,
    async onSubmit(entered, leave) {
      // A time that was left alone keeps its seconds, and is not marked as corrected.
      const changed = Object.keys(shown).filter((field) => entered[field] !== shown[field]);
      const times = Object.fromEntries(changed.map((field) => [field, fromWallTime(entered[field], zone)]));
      if (changed.length > 0) await queueCorrection(trip, stop, times);
      leave(onSaved);
    },
  });
  const zoneName = formatInZone(stop.arrived_at, zone, 'z');
  return (
    <FormScreen form={form} title="Correct times" subtitle={stop.address} submitTitle="Save times">
      {taps.map(([action, field]) => (
        <Field
          key={field}
          form={form}
          name={field}
          as={DateBox}
          hasTime
          label={`${TAP_LABELS[action]} (${zoneName})`}
        />
      ))}
      <Notice text="Use the time at the stop. A corrected time is marked, and the trip's history keeps the first one." />
    </FormScreen>
  );
}

function StopTimesScreen({ trip, route, navigation }) {
  const stop = trip.stops.find(({ id }) => id === route.params.stopId);
  if (stop?.arrived_at) return <StopTimesForm trip={trip} stop={stop} onSaved={navigation.goBack} />;
  return <PendingScreen title="Correct times" error={new Refusal('not_found')} />;
}

export default withRouteTrip(StopTimesScreen);
