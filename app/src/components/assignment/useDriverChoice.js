import { useRef } from 'react';
import { usualEquipment } from '#rules/assignment';
import { useCollection, useEquipment } from '../../store/recordHooks';

/** Returns a function that sets a form's driver, and their usual truck and trailer unless others were picked by hand. */
export function useDriverChoice(form) {
  const trips = useCollection('trips');
  const units = [...useEquipment('trucks'), ...useEquipment('trailers')];
  const filledIn = useRef({});

  return function chooseDriver(driverId) {
    const set = (field, value) => form.setValue(field, value, { shouldDirty: true });
    const usual = usualEquipment(driverId, trips, units);
    set('driver_id', driverId);
    form.clearErrors(['driver_id', 'rate', 'line_haul']);
    for (const [field, unitId] of Object.entries(usual)) {
      if (form.getValues(field) !== null && form.getValues(field) !== filledIn.current[field]) continue;
      filledIn.current[field] = unitId;
      set(field, unitId);
    }
  };
}
