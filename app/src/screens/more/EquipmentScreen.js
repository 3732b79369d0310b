import { useState } from 'react';
import { formatDay } from '#rules/days';
import { isAdmin } from '#rules/roles';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Chips from '../../components/common/Chips';
import List from '../../components/common/List';
import Pending from '../../components/common/Pending';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import RecordSheet from '../../components/more/RecordSheet';
import { useRecordSheet } from '../../components/more/useRecordSheet';
import { useEquipment } from '../../store/recordHooks';
import { useHasSynced, useMember } from '../../store/sessionHooks';

const KINDS = [
  { value: 'truck', label: 'Trucks' },
  { value: 'trailer', label: 'Trailers' },
];

const describe = ({ vin, plate, plate_state }) =>
  [[plate, plate_state].filter(Boolean).join(' · '), vin].filter(Boolean).join('\n');

const factsOf = ({ vin, plate, plate_state, registration_expiry, inspection_expiry }, kind) => ({
  VIN: vin,
  Plate: plate,
  State: plate_state,
  'Registration expiry': registration_expiry && formatDay(registration_expiry),
  ...(kind === 'truck' && { 'Inspection expiry': inspection_expiry && formatDay(inspection_expiry) }),
});

export default function EquipmentScreen({ route, navigation }) {
  const [kind, setKind] = useState(route.params?.kind === 'trailer' ? 'trailer' : 'truck');
  const units = useEquipment(`${kind}s`);
  const hasSynced = useHasSynced();
  const canEdit = isAdmin(useMember());
  const { record, show, sheet } = useRecordSheet(units, route.params?.id);
  const icon = kind === 'truck' ? 'truck' : 'truck-trailer';
  const edit = (id) => navigation.navigate('EquipmentEditor', { kind, id });

  const none = (
    <BlankSlate
      icon={icon}
      title={`No ${kind}s yet`}
      hint={canEdit ? 'Add one to put it on trips and be reminded of its renewals.' : 'A company admin adds them.'}
    />
  );

  return (
    <Screen title="Equipment" footer={canEdit && <Button isLarge icon="plus" title={`Add ${kind}`} onPress={edit} />}>
      <List
        data={units}
        ListHeaderComponent={<Chips label="Kind" options={KINDS} value={kind} onChange={setKind} />}
        ListEmptyComponent={hasSynced ? none : <Pending />}
        renderItem={({ item }) => (
          <Card isFlush>
            <Row
              icon={icon}
              title={`Unit ${item.unit}`}
              detail={describe(item)}
              onPress={() => (canEdit ? edit : show)(item.id)}
              isLast
            />
          </Card>
        )}
      />
      {record && <RecordSheet {...sheet} title={`Unit ${record.unit}`} facts={factsOf(record, kind)} />}
    </Screen>
  );
}
