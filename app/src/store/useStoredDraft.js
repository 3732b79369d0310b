import { useEffect, useMemo, useState } from 'react';
import { omit } from '#rules/objects';
import { client } from './client';

const DRAFTS_KEPT = 5;

/** What was typed into a form, kept on the device under a name: `{ isLoaded, stored, keep, drop }`. */
export function useStoredDraft(name) {
  const [{ platform, prefix }] = useState(client.workspace);
  const [state, setState] = useState({ isLoaded: false });

  const actions = useMemo(() => {
    // A draft is a second copy of what is on the screen, so failing to keep one must not stop the form.
    const update = (change) =>
      platform.storage.update(`${prefix}drafts`, (drafts = {}) => change(drafts)).catch(() => {});
    const others = (drafts) => Object.entries(omit(drafts, [name])).slice(1 - DRAFTS_KEPT);
    return {
      read: async () => (await update((drafts) => drafts))?.[name],
      keep: (draft) => update((drafts) => Object.fromEntries([...others(drafts), [name, draft]])),
      drop: () => update((drafts) => omit(drafts, [name])),
    };
  }, [platform, prefix, name]);

  useEffect(() => {
    actions.read().then((stored) => setState({ isLoaded: true, stored }));
  }, [actions]);

  return { ...state, keep: actions.keep, drop: actions.drop };
}
