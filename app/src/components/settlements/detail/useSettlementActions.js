import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { allowedActions } from '#rules/settlementStatus';
import { useMember } from '../../../store/sessionHooks';
import { actOn, deleteDraft } from '../../../store/settlementHooks';
import { askToConfirm } from '../../../utils/askToConfirm';
import { leaveIfStillOpen } from '../../../utils/leaveIfStillOpen';
import { showDone } from '../../../utils/toasts';
import { useAction } from '../../../utils/useAction';
import { confirmStep } from '../confirmStep';

const DELETE_QUESTION = {
  title: 'Delete this draft?',
  message: 'Its trips and items go back to waiting. Lines typed into it are lost.',
  confirmLabel: 'Delete',
  icon: 'delete-outline',
  isDestructive: true,
};

/** What this member can do with a settlement: the `buttons` of the bottom bar, main one first, and the open `sheet`. */
export function useSettlementActions(settlement) {
  const navigation = useNavigation();
  const allowed = allowedActions(useMember(), settlement);
  const [sheet, setSheet] = useState(null);

  // `settlement` is the one on the screen when the button was tapped, so a later revision is refused.
  const [step, isBusy] = useAction(async (action) => {
    if (await confirmStep(action, [settlement])) await actOn(settlement, action);
  });
  const [remove] = useAction(async () => {
    if (!(await askToConfirm(DELETE_QUESTION))) return;
    await deleteDraft(settlement);
    leaveIfStillOpen(navigation);
    showDone('Draft deleted');
  });

  const isOwn = allowed.includes('pay_self');
  const buttons = [
    { action: isOwn ? 'pay_self' : 'pay', title: 'Mark paid', onPress: () => setSheet('pay') },
    { action: 'issue', title: 'Issue', isBusy, onPress: () => step('issue') },
    { action: 'approve', title: 'Approve', isBusy, onPress: () => step('approve') },
    { action: 'reply', title: 'Reply', onPress: () => setSheet('reply') },
    { action: 'edit', title: 'Edit', onPress: () => navigation.navigate('SettlementEditor', { id: settlement.id }) },
    { action: 'dispute', title: 'Dispute', variant: 'secondary', onPress: () => setSheet('dispute') },
  ];
  return {
    buttons: buttons.filter(({ action }) => allowed.includes(action)),
    remove: allowed.includes('delete') ? remove : undefined,
    pay: (payment) => actOn(settlement, isOwn ? 'pay-self' : 'pay', payment),
    sheetProps: (name) => ({ visible: sheet === name, onClose: () => setSheet(null) }),
  };
}
