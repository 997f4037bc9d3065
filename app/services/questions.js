import { createStore } from '../helpers/store';

/** The question on screen, if any. */
export const openQuestion = createStore(null);

/** Asks `{ title, message, confirmLabel, cancelLabel }` in a dialog, and resolves to the answer. */
export function askUser(question) {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed) {
      openQuestion.set(null);
      resolve(confirmed);
    }
    openQuestion.set({ ...question, answer });
  });
}
