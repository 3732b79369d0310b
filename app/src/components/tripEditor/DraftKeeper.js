import { useEffect, useEffectEvent, useState } from 'react';
import { askToLeaveForm, useLeaveGuard } from '../../utils/useLeaveGuard';

/**
 * Keeps what is typed on the device, against a crash or a reload, and asks before Back drops it. It is a component so
 * that the first keystroke does not redraw the form.
 */
export default function DraftKeeper({ form, draft }) {
  const { subscribe, unsavedDraft, isLeaving } = form;
  const [isChanged, setIsChanged] = useState(() => unsavedDraft() !== null);

  const store = useEffectEvent(() => {
    const unsaved = unsavedDraft();
    setIsChanged(unsaved !== null);
    if (unsaved) draft.keep(unsaved);
    else draft.drop();
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: () => store() }), [subscribe]);

  useLeaveGuard(isChanged, async () => {
    if (isLeaving.current) return true;
    const isDiscarded = await askToLeaveForm(form);
    if (isDiscarded) await draft.drop();
    return isDiscarded;
  });

  return null;
}
