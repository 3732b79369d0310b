import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { askToConfirm } from './askToConfirm';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before leaving a changed form, unless it is the form's own save that leaves. */
export function useLeaveGuard({ control, isSaving }, isEnabled = true) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  usePreventRemove(isEnabled && isDirty, async ({ data }) => {
    if (isSaving.current || (await askToConfirm(QUESTION))) navigation.dispatch(data.action);
  });
}
