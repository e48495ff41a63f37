import { create } from 'zustand';

export const useDialog = create(() => ({ question: null }));

/** Asks `{title, message, confirmLabel, cancelLabel?, isDestructive?}`, and gives true for yes. */
export function confirm(question) {
  useDialog.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useDialog.setState({ question: null });
      resolve(isConfirmed);
    };
    useDialog.setState({ question: { ...question, answer } });
  });
}
