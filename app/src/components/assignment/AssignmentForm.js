import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { assignmentChecker } from '#rules/assignment';
import { pick } from '#rules/objects';
import { tripEditSchema } from '#rules/schemas/tripSchemas';
import { previewEdit } from '#rules/tripEditing';
import { readTypedSoFar } from '#rules/tripForm/readTripValues';
import { touchedFields, tripValuesOf } from '#rules/tripForm/tripValues';
import { useCachedRecord, useCollection } from '../../store/recordHooks';
import { useCompany } from '../../store/sessionHooks';
import { showDone } from '../../utils/toasts';
import { useFormGuard } from '../../utils/useLeaveGuard';
import { useNow } from '../../utils/useNow';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Screen from '../common/Screen';
import SubmitBar from '../forms/SubmitBar';
import { saveTripEdit } from '../tripEditor/saveTripEdit';
import AssignmentWarnings from './AssignmentWarnings';
import DriverChoices from './DriverChoices';
import EquipmentFields from './EquipmentFields';
import MissingTerms from './MissingTerms';
import NewPay from './NewPay';
import TripOutline from './TripOutline';
import { useDriverChoice } from './useDriverChoice';

const PAY_FIELDS = ['rate_type', 'rate', 'line_haul'];
const FIELDS = ['driver_id', 'truck_id', 'trailer_id', ...PAY_FIELDS];

export default function AssignmentForm({ trip }) {
  const navigation = useNavigation();
  const [base] = useState(() => pick(tripValuesOf(trip), FIELDS));
  const form = useSchemaForm({
    schema: tripEditSchema,
    defaultValues: base,
    async onSubmit(body, leave) {
      const saved = await saveTripEdit(trip, body, form.getValues(), base);
      if (!saved) return;
      showDone(saved.driver_id ? `${trip.reference} is assigned.` : `${trip.reference} waits for a driver.`);
      leave(navigation.goBack);
    },
  });
  useFormGuard(form);
  const values = useWatch({ control: form.control });
  const chooseDriver = useDriverChoice(form);
  const driver = useCachedRecord('members', values.driver_id);

  const [trips, company, now] = [useCollection('trips'), useCompany(), useNow()];
  const warningsFor = useMemo(() => assignmentChecker(trip, trips, company, now), [trip, trips, company, now]);
  const tripWith = (member, typed) =>
    previewEdit(trip, { ...typed, driver_id: member?.id ?? null }, member?.pay_terms).trip;

  // A rate typed for one driver is not meant for the next.
  function choose(driverId) {
    if (driverId === values.driver_id) return;
    PAY_FIELDS.forEach((field) => form.setValue(field, base[field]));
    chooseDriver(driverId);
  }

  const footer = (
    <>
      <AssignmentWarnings truck_id={values.truck_id} trailer_id={values.trailer_id} warningsFor={warningsFor} />
      <NewPay before={trip} after={tripWith(driver, readTypedSoFar(pick(values, touchedFields(values, base))))} />
      <SubmitBar form={form} title={driver ? 'Assign' : 'Save without a driver'} />
    </>
  );
  return (
    <Screen title="Assign trip" subtitle={trip.reference} footer={footer}>
      <DriverChoices
        chosenId={values.driver_id}
        canUnassign={trip.status === 'planned' && trip.driver_id !== null}
        warningsFor={warningsFor}
        payOf={(member) => tripWith(member).total_pay}
        underChosen={driver && <MissingTerms form={form} trip={trip} driver={driver} />}
        onChoose={choose}
      >
        <TripOutline trip={trip} />
        <EquipmentFields form={form} warningsFor={warningsFor} />
      </DriverChoices>
    </Screen>
  );
}
