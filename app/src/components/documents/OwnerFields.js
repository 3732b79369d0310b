import { useWatch } from 'react-hook-form';
import { OWNER_LABELS, ownerName } from '#rules/documents';
import { oversees } from '#rules/roles';
import { useDrivers, useEquipment } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';
import ChipChoice from '../forms/ChipChoice';
import Field from '../forms/Field';
import Select from '../forms/Select';

const OWNER_TYPES = Object.entries(OWNER_LABELS).map(([value, label]) => ({ value, label }));

export default function OwnerFields({ form }) {
  const member = useMember();
  const ownerType = useWatch({ control: form.control, name: 'owner_type' });
  const candidates = {
    driver: useDrivers().filter(({ id }) => oversees(member, id)),
    truck: useEquipment('trucks'),
    trailer: useEquipment('trailers'),
  };
  const owners = candidates[ownerType];

  function chooseType(type) {
    if (type === ownerType) return;
    form.setValue('owner_type', type, { shouldDirty: true });
    form.setValue('owner_id', candidates[type]?.length === 1 ? candidates[type][0].id : null);
    form.clearErrors('owner_id');
  }

  return (
    <>
      <ChipChoice label="Belongs to" options={OWNER_TYPES} value={ownerType} onChange={chooseType} />
      {owners && (
        <Field
          form={form}
          name="owner_id"
          as={Select}
          label={`Which ${ownerType}`}
          hint={owners.length === 0 && `There is no ${ownerType} yet. An admin adds one under More.`}
          options={owners.map((owner) => ({ value: owner.id, label: ownerName(ownerType, owner) }))}
        />
      )}
    </>
  );
}
