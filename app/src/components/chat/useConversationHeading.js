import { useMemberName } from '../../store/recordHooks';
import { useMember } from '../../store/sessionHooks';

/** What a conversation is called for this member: its trip, the other person, or both if it is not their own. */
export function useConversationHeading({ kind, trip_reference, member_ids }) {
  const member = useMember();
  const otherIds = member_ids.filter((id) => id !== member.id);
  const names = [useMemberName(otherIds[0]), useMemberName(otherIds[1])].filter(Boolean);
  if (kind === 'direct') return { title: names.join(' and ') || 'Conversation' };
  const driver = member_ids.includes(member.id) ? 'You' : names[0];
  return { title: `Trip ${trip_reference}`, subtitle: driver ? `${driver} and the office` : 'The office' };
}
