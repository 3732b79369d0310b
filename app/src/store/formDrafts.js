import { omit } from '#rules/objects';

const DRAFTS_KEPT = 5;

/** What was typed into forms and not saved, kept on the device by name. Once loaded, a form opens with no wait. */
export function createFormDrafts(storage, key) {
  let drafts = {};

  // A draft is a second copy of what is on the screen, so failing to keep one must not stop the form.
  const adopt = (reading) => reading.then((stored = {}) => (drafts = stored)).catch(() => {});
  const update = (change) => adopt(storage.update(key, (stored = {}) => change(stored)));

  function named(name) {
    const latestOthers = (stored) => Object.entries(omit(stored, [name])).slice(1 - DRAFTS_KEPT);
    return {
      stored: drafts[name],
      keep: (draft) => update((stored) => Object.fromEntries([...latestOthers(stored), [name, draft]])),
      drop: () => update((stored) => omit(stored, [name])),
    };
  }

  return { load: () => adopt(storage.read(key)), named };
}
