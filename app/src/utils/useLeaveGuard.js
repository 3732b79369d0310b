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

const WHILE_SAVING = {
  title: 'Leave while it is saving?',
  message: 'It may or may not be saved, and you will not be told.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

export const askToDiscard = (wording) => askToConfirm({ ...QUESTION, ...wording });

export const askToLeaveForm = ({ isSaving }) => askToDiscard(isSaving.current ? WHILE_SAVING : {});

/** While `isChanged`, the screen is left only if `mayLeave` resolves to true. */
export function useLeaveGuard(isChanged, mayLeave) {
  const navigation = useNavigation();
  usePreventRemove(isChanged, async ({ data }) => (await mayLeave()) && navigation.dispatch(data.action));
}

/** Asks before leaving a changed form, unless it is the form's own save that leaves. */
export function useFormGuard(form, isEnabled = true) {
  const { isDirty } = useFormState({ control: form.control });
  useUnloadGuard(isEnabled && isDirty);
  useLeaveGuard(isEnabled && isDirty, () => form.isLeaving.current || askToLeaveForm(form));
}
