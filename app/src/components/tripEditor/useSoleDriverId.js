import { useDrivers } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';

/** The member's own id if they are their company's only driver, and so need not name themselves. Else null. */
export function useSoleDriverId() {
  const drivers = useDrivers();
  const { id } = useMember();
  return drivers.length === 1 && drivers[0].id === id ? id : null;
}
