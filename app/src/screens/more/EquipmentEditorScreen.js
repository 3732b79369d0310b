import { useWatch } from 'react-hook-form';
import { trailerSchema, truckSchema } from '#rules/schemas/equipmentSchemas';
import { hasWrongCheckDigit } from '#rules/vin';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import PendingScreen from '../../components/common/PendingScreen';
import DateBox from '../../components/forms/DateBox';
import Field from '../../components/forms/Field';
import FieldRow from '../../components/forms/FieldRow';
import FormScreen from '../../components/forms/FormScreen';
import { client } from '../../store/client';
import { createRecord } from '../../store/createRecord';
import { useCompanyRecord } from '../../store/recordHooks';
import { askToConfirm } from '../../utils/askToConfirm';
import { leaveIfStillOpen } from '../../utils/leaveIfStillOpen';
import { useAction } from '../../utils/useAction';
import { useNewId } from '../../utils/useNewId';
import { useRecordForm } from '../../utils/useRecordForm';

const BLANK = {
  unit: '',
  vin: null,
  plate: null,
  plate_state: null,
  registration_expiry: null,
  inspection_expiry: null,
};
const CAPITALS = { autoCapitalize: 'characters', autoCorrect: false };

function VinWarning({ control }) {
  const vin = useWatch({ control, name: 'vin' }) ?? '';
  return (
    hasWrongCheckDigit(vin.trim().toUpperCase()) && (
      <Notice
        tone="amber"
        text="This VIN's check digit does not match. Compare it with the plate on the door; you can still save."
      />
    )
  );
}

function EquipmentForm({ kind, unit, navigation }) {
  const name = `${kind}s`;
  const id = useNewId();
  const add = (api, fields) => createRecord(api, `/${name}`, { ...fields, id }, (path) => api.patch(path, fields));
  const send = (changes) =>
    client.workspace.save(name, (api) =>
      unit ? api.patch(`/${name}/${unit.id}`, changes) : add(api, { ...BLANK, ...changes }),
    );
  const form = useRecordForm({
    schema: kind === 'truck' ? truckSchema : trailerSchema,
    record: unit ?? BLANK,
    save: send,
  });
  const [retire, isRetiring] = useAction(async () => {
    const message = 'It leaves the lists and reminders. Past trips keep it.';
    const question = { title: `Retire unit ${unit.unit}?`, message, confirmLabel: 'Retire', isDestructive: true };
    if (!(await askToConfirm(question))) return;
    await send({ active: false });
    leaveIfStillOpen(navigation);
  });

  return (
    <FormScreen form={form} title={unit ? `Unit ${unit.unit}` : `New ${kind}`} isGuarded={unit?.active}>
      <Card>
        <Field form={form} name="unit" label="Unit number" {...CAPITALS} />
        <Field form={form} name="vin" label="VIN" {...CAPITALS} />
        <VinWarning control={form.control} />
        <FieldRow>
          <Field form={form} name="plate" label="Plate" {...CAPITALS} />
          <Field form={form} name="plate_state" label="State" {...CAPITALS} />
        </FieldRow>
      </Card>
      <Card title="Renewals">
        <Field form={form} name="registration_expiry" as={DateBox} label="Registration expiry" isClearable />
        {kind === 'truck' && (
          <Field form={form} name="inspection_expiry" as={DateBox} label="Inspection expiry" isClearable />
        )}
      </Card>
      {unit?.active && (
        <Button variant="dangerLink" title={`Retire this ${kind}`} isBusy={isRetiring} onPress={retire} />
      )}
    </FormScreen>
  );
}

export default function EquipmentEditorScreen({ route: { params }, navigation }) {
  const kind = params.kind === 'trailer' ? 'trailer' : 'truck';
  const { data: unit, error } = useCompanyRecord(`${kind}s`, params.id);
  if (params.id && !unit) return <PendingScreen title="Equipment" error={error} />;
  return <EquipmentForm kind={kind} unit={unit} navigation={navigation} />;
}
