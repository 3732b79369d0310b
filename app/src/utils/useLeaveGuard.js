import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { askToConfirm } from './askToConfirm';
import { useUnloadGuard } from './useUnloadGuard';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const askToDiscard = (wording) => askToConfirm({ ...QUESTION, ...wording });

/** While `isChanged`, the screen is left only if `mayLeave` resolves to true. */
export function useLeaveGuard(isChanged, mayLeave) {
  const navigation = useNavigation();
  usePreventRemove(isChanged, async ({ data }) => (await mayLeave()) && navigation.dispatch(data.action));
}

/** Asks before leaving a changed form, unless it is the form's own save that leaves. */
export function useFormGuard({ control, isLeaving }, isEnabled = true) {
  const { isDirty } = useFormState({ control });
  useUnloadGuard(isEnabled && isDirty);
  useLeaveGuard(isEnabled && isDirty, () => isLeaving.current || askToDiscard());
}
