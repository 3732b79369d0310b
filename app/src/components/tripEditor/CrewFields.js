import { assignmentChecker } from '#rules/assignment';
import { pick } from '#rules/objects';
import { isOpen } from '#rules/tracking';
import { hoursValuesOf } from '#rules/tripForm/tripValues';
import { describeTerms } from '#rules/tripPay';
import { useCollection, useDrivers } from '../../store/recordHooks';
import { useCompany } from '../../store/sessionHooks';
import { useNow } from '../../utils/useNow';
import AssignmentWarnings from '../assignment/AssignmentWarnings';
import EquipmentFields from '../assignment/EquipmentFields';
import { useDriverChoice } from '../assignment/useDriverChoice';
import { useWithChosen } from '../assignment/useWithChosen';
import Field from '../forms/Field';
import Select from '../forms/Select';
import { useTripPreview } from './TripPreview';
import { useSoleDriverId } from './useSoleDriverId';

const CREW = ['driver_id', 'truck_id', 'trailer_id'];

function LiveWarnings() {
  const { trip } = useTripPreview();
  const company = useCompany();
  const now = useNow();
  const trips = useCollection('trips');
  if (!isOpen(trip) || trip.stops.length < 2 || !trip.stops.every((stop) => stop.appt_from && stop.appt_to))
    return null;
  const sharingCrew = trips.filter((other) => CREW.some((field) => trip[field] && other[field] === trip[field]));
  return <AssignmentWarnings {...pick(trip, CREW)} warningsFor={assignmentChecker(trip, sharingCrew, company, now)} />;
}

export default function CrewFields({ form, isDriverFixed }) {
  const drivers = useWithChosen(useDrivers(), 'members', form.getValues('driver_id'));
  const soleDriverId = useSoleDriverId();
  const chooseDriver = useDriverChoice(form);
  const isObvious = soleDriverId && form.getValues('driver_id') === soleDriverId;
  const options = [
    { value: null, label: 'Assign later' },
    ...drivers.map(({ id, full_name, pay_terms }) => ({
      value: id,
      label: full_name,
      detail: describeTerms(pay_terms),
    })),
  ];

  function changeDriver(driverId) {
    if (form.getValues('driver_id') && driverId !== form.getValues('driver_id'))
      form.setValue('hours_left', hoursValuesOf(null));
    chooseDriver(driverId);
  }

  return (
    <>
      {!isObvious && (
        <Field
          form={form}
          name="driver_id"
          as={Select}
          label="Driver"
          options={options}
          onChange={changeDriver}
          disabled={isDriverFixed}
        />
      )}
      <EquipmentFields form={form} />
      <LiveWarnings />
    </>
  );
}
