import { useState } from 'react';
import { isAdmin } from '#rules/roles';
import BlankSlate from '../../components/common/BlankSlate';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Chips from '../../components/common/Chips';
import List from '../../components/common/List';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { useEquipment } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';

const KINDS = [
  { value: 'truck', label: 'Trucks' },
  { value: 'trailer', label: 'Trailers' },
];

const describe = ({ vin, plate, plate_state }) =>
  [[plate, plate_state].filter(Boolean).join(' · '), vin].filter(Boolean).join('\n');

export default function EquipmentScreen({ route, navigation }) {
  const [kind, setKind] = useState(route.params?.kind === 'trailer' ? 'trailer' : 'truck');
  const units = useEquipment(`${kind}s`);
  const canEdit = isAdmin(useMember());
  const icon = kind === 'truck' ? 'truck' : 'truck-trailer';
  const edit = (id) => navigation.navigate('EquipmentEditor', { kind, id });

  return (
    <Screen title="Equipment" footer={canEdit && <Button isLarge icon="plus" title={`Add ${kind}`} onPress={edit} />}>
      <List
        data={units}
        ListHeaderComponent={<Chips label="Kind" options={KINDS} value={kind} onChange={setKind} />}
        ListEmptyComponent={
          <BlankSlate
            icon={icon}
            title={`No ${kind}s yet`}
            hint={
              canEdit ? 'Add one to put it on trips and be reminded of its renewals.' : 'A company admin adds them.'
            }
          />
        }
        renderItem={({ item }) => (
          <Card isFlush>
            <Row
              icon={icon}
              title={`Unit ${item.unit}`}
              detail={describe(item)}
              onPress={canEdit ? () => edit(item.id) : undefined}
              isLast
            />
          </Card>
        )}
      />
    </Screen>
  );
}
