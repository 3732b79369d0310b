import { useCachedRecord } from '../../store/recordHooks';
import Notice from '../common/Notice';

/** What speaks against a choice of driver, truck and trailer. */
export default function AssignmentWarnings({ driver_id, truck_id, trailer_id, warningsFor }) {
  const driver = useCachedRecord('members', driver_id);
  const truck = useCachedRecord('trucks', truck_id);
  const trailer = useCachedRecord('trailers', trailer_id);
  const about = (field, record, name) =>
    record ? warningsFor(field, record).map(({ message }) => `${name}: ${message}`) : [];
  const lines = [
    ...about('driver_id', driver, driver?.full_name),
    ...about('truck_id', truck, `Truck ${truck?.unit}`),
    ...about('trailer_id', trailer, `Trailer ${trailer?.unit}`),
  ];
  return lines.length > 0 && <Notice tone="amber" text={lines.join('\n')} />;
}
