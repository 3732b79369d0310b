import { useMemo, useState } from 'react';
import { chargeStamp, NO_CHOICES } from '#rules/imports/importChoices';
import { choicesToSave, reviewImport } from '#rules/imports/importReview';
import { pickImportFile, uploadImport } from '../../services/importUpload';
import { platform } from '../../services/platform';
import { client } from '../../store/client';
import { useAction } from '../../utils/useAction';

const START = {
  step: 'file',
  file: null,
  answers: {},
  preview: null,
  choices: NO_CHOICES,
  progress: null,
  error: null,
};

/**
 * An import on its way from file to saved. `answers` change how the file is read, so they send it again; `choices`
 * apply here at once, by the rules that the server will save with.
 */
export function useImportDraft() {
  const [state, setState] = useState(START);
  const { id, file, answers, preview, choices } = state;
  const update = (changes) => setState((before) => ({ ...before, ...changes }));
  const review = useMemo(() => preview && reviewImport(preview, choices), [preview, choices]);

  const [run, isBusy] = useAction((work) => {
    update({ progress: null, error: null });
    return work().catch((error) => update({ error }));
  });

  function send(chosenFile, fields) {
    const onSent = (sent) => update({ progress: { sent, savingId: fields.id } });
    onSent(0);
    return uploadImport(client.workspace.api, chosenFile, fields, onSent);
  }

  async function read(chosenFile, given) {
    const fresh = await send(chosenFile, { ...given, ask: true });
    update({ preview: fresh, answers: given, step: fresh.questions.length > 0 ? 'columns' : 'preview' });
  }

  async function pickFile() {
    const picked = await pickImportFile();
    if (!picked) return;
    setState({ ...START, id: platform.newId(), file: picked });
    await read(picked, {});
  }

  async function save() {
    const fields = {
      id,
      commit: true,
      seen: chargeStamp(review.totals),
      choices: choicesToSave(preview, review, choices),
    };
    const reply = await send(file, { ...answers, ...fields }).catch(async (error) => {
      if (error.code === 'import_changed') await read(file, answers);
      throw error;
    });
    update({ step: 'saved', preview: null, saved: { record: reply.import, unmatched: reply.unmatched } });
  }

  return {
    ...state,
    review,
    progress: isBusy ? state.progress : null,
    isChanged: state.step !== 'saved' && choices !== NO_CHOICES,
    pickFile: () => run(pickFile),
    reread: (changes) => run(() => read(file, { ...answers, ...changes })),
    save: () => run(save),
    answer: (changes) => update({ answers: { ...answers, ...changes } }),
    // A choice made during a save would show, but not be saved.
    choose: (changes) => isBusy || update({ choices: { ...choices, ...changes } }),
    editColumns: () => update({ step: 'columns' }),
    restart: () => setState(START),
  };
}
