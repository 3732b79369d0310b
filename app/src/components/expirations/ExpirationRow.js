import { useNavigation } from '@react-navigation/native';
import { expiryStatus } from '#rules/expirations';
import { isAdmin } from '#rules/roles';
import { useMember } from '../../store/sessionHooks';
import IconDisc from '../common/IconDisc';
import PaperRow from '../documents/PaperRow';
import ExpiryBadge from './ExpiryBadge';

const ICONS = {
  members: 'card-account-details-outline',
  trucks: 'truck-outline',
  trailers: 'truck-trailer',
  documents: 'file-document-outline',
};

/** Only an admin edits others' dates, so a dispatcher reads the record over its list. */
function screenOf({ source_table, source_id: id }, member) {
  if (source_table === 'documents') return ['DocumentViewer', { id }];
  if (id === member.id) return ['Profile'];
  if (source_table === 'members') return isAdmin(member) ? ['MemberEditor', { id }] : ['Members', { id }];
  const kind = source_table === 'trucks' ? 'truck' : 'trailer';
  return isAdmin(member) ? ['EquipmentEditor', { kind, id }] : ['Equipment', { kind, id }];
}

export default function ExpirationRow({ expiration, today, isLast }) {
  const navigation = useNavigation();
  const member = useMember();
  const { source_table, title, owner, due } = expiration;
  return (
    <PaperRow
      leading={<IconDisc icon={ICONS[source_table]} tone={expiryStatus(due, today).tone} />}
      title={title}
      detail={owner}
      isLast={isLast}
      onPress={() => navigation.navigate(...screenOf(expiration, member))}
    >
      <ExpiryBadge due={due} today={today} />
    </PaperRow>
  );
}
