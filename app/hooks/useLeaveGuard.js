import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askUser } from '../services/questions';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** While `guarded`, asks before the screen closes, unless `mayLeave()` says there is no need. */
export function useLeaveGuard(guarded, { question = DISCARD_QUESTION, mayLeave } = {}) {
  const navigation = useNavigation();
  usePreventRemove(guarded, async ({ data }) => {
    if (mayLeave?.() || (await askUser(question))) navigation.dispatch(data.action);
  });
}
