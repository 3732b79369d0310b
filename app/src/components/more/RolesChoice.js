import { toggled } from '#rules/objects';
import { ROLE_LABELS, ROLES } from '#rules/roles';
import OptionRow from '../common/OptionRow';
import Labelled from '../forms/Labelled';

const DUTIES = {
  driver: 'Hauls trips and sees only their own pay',
  dispatcher: 'Sees everything, plans trips and drafts settlements',
  admin: 'Also approves pay, and manages members and equipment',
};

export default function RolesChoice({ label, value, onChange, error }) {
  const toggle = (role) => onChange(toggled(value, role));
  return (
    <Labelled label={label} error={error}>
      {ROLES.map((role) => (
        <OptionRow
          key={role}
          role="checkbox"
          label={ROLE_LABELS[role]}
          detail={DUTIES[role]}
          isChosen={value.includes(role)}
          onPress={() => toggle(role)}
        />
      ))}
    </Labelled>
  );
}
