import { useMemo } from 'react';
import { isDriver } from '#rules/roles';
import { useCollection, useDrivers } from '../../store/recordHooks';
import ChoiceSheet from '../forms/ChoiceSheet';

/** Chooses a driver. Those who have left come last: their final charges often arrive after them. */
export default function AssignSheet(props) {
  const [drivers, members] = [useDrivers(), useCollection('members')];
  const options = useMemo(
    () =>
      [...drivers, ...members.filter((member) => isDriver(member) && !member.active)].map(
        ({ id, full_name, active }) => ({
          value: id,
          label: full_name,
          detail: active ? undefined : 'Removed',
        }),
      ),
    [drivers, members],
  );
  return <ChoiceSheet options={options} {...props} />;
}
