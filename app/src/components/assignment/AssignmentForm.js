import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { assignmentChecker } from '#rules/assignment';
import { pick } from '#rules/objects';
import { tripEditSchema } from '#rules/schemas/tripSchemas';
import { previewEdit } from '#rules/tripEditing';
import { readTypedSoFar } from '#rules/tripForm/readTripValues';
import { differingFields, tripValuesOf } from '#rules/tripForm/tripValues';
import { client } from '../../store/client';
import { useCachedRecord, useCollection } from '../../store/recordHooks';
import { useCompany } from '../../store/sessionHooks';
import { showDone } from '../../utils/toasts';
import { useNow } from '../../utils/useNow';
import { useSchemaForm } from '../../utils/useSchemaForm';
import Card from '../common/Card';
import Screen from '../common/Screen';
import SubmitBar from '../forms/SubmitBar';
import AssignmentWarnings from './AssignmentWarnings';
import DriverChoices from './DriverChoices';
import EquipmentFields from './EquipmentFields';
import NewPay from './NewPay';
import TripOutline from './TripOutline';
import { useDriverChoice } from './useDriverChoice';

const FIELDS = ['driver_id', 'truck_id', 'trailer_id', 'rate_type', 'rate', 'line_haul'];

export default function AssignmentForm({ trip }) {
  const navigation = useNavigation();
  const [base] = useState(() => pick(tripValuesOf(trip), FIELDS));
  const form = useSchemaForm({
    schema: tripEditSchema,
    defaultValues: base,
    async onSubmit(body) {
      const changes = { ...pick(body, differingFields(form.getValues(), base)), version: trip.version };
      const { driver_id } = await client.workspace.save('trips', (api) => api.patch(`/trips/${trip.id}`, changes));
      showDone(driver_id ? `${trip.reference} is assigned.` : `${trip.reference} waits for a driver.`);
      navigation.goBack();
    },
  });
  const values = useWatch({ control: form.control });
  const chooseDriver = useDriverChoice(form);
  const driver = useCachedRecord('members', values.driver_id);

  const [trips, company, now] = [useCollection('trips'), useCompany(), useNow()];
  const warningsFor = useMemo(() => assignmentChecker(trip, trips, company, now), [trip, trips, company, now]);
  const previewFor = (member) =>
    previewEdit(trip, { ...readTypedSoFar(values), driver_id: member?.id ?? null }, member?.pay_terms);

  const footer = (
    <>
      <AssignmentWarnings {...values} warningsFor={warningsFor} />
      <NewPay form={form} trip={trip} driver={driver} preview={previewFor(driver)} />
      <SubmitBar form={form} title={driver ? 'Assign' : 'Save without a driver'} />
    </>
  );
  return (
    <Screen title="Assign trip" subtitle={trip.reference} footer={footer}>
      <DriverChoices
        chosenId={values.driver_id}
        canUnassign={trip.status === 'planned' && trip.driver_id !== null}
        warningsFor={warningsFor}
        payOf={(member) => previewFor(member).trip.total_pay}
        onChoose={chooseDriver}
      >
        <Card>
          <TripOutline trip={trip} />
          <EquipmentFields form={form} warningsFor={warningsFor} />
        </Card>
      </DriverChoices>
    </Screen>
  );
}
