import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

export const dismissQuestion = () => useQuestion.getState().question?.answer(false);

/** Shows a dialog of `{ title, message, confirmLabel, cancelLabel, icon, isDestructive }`. Resolves to the answer. */
export function askToConfirm(details) {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useQuestion.setState({ question: null });
      resolve(isConfirmed);
    };
    useQuestion.setState({ question: { ...details, answer } });
  });
}
