import { useMemo } from 'react';
import { isDriver } from '#rules/roles';
import { useCollection, useDrivers } from '../../store/recordHooks';

/** The drivers to choose among. Removed ones come last, since they still have trips, charges and pay. */
export function useDriverOptions() {
  const drivers = useDrivers();
  const members = useCollection('members');
  return useMemo(
    () =>
      [...drivers, ...members.filter((member) => !member.active && isDriver(member))].map((driver) => ({
        value: driver.id,
        label: driver.full_name,
        detail: driver.active ? undefined : 'No longer with the company',
      })),
    [drivers, members],
  );
}
