import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/** Shows a dialog of `{ title, message, confirmLabel, cancelLabel, icon, isDestructive }`. Resolves to the answer. */
export function askToConfirm(details) {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useQuestion.setState({ question: null });
      resolve(isConfirmed);
    };
    useQuestion.setState({ question: { ...details, answer } });
  });
}
