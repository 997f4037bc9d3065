import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askUser } from '../services/questions';
import { DISCARD_QUESTION } from './useLeaveGuard';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * For a form that takes over its screen. Going back, by button or gesture, closes the form and
 * not the screen, and asks first if there are `unsaved` changes. Gives the button's handler.
 */
export function useInnerPage(unsaved, onClose) {
  const navigation = useNavigation();
  const mayLeave = async () => !unsaved || askUser(DISCARD_QUESTION);

  usePreventRemove(true, async ({ data: { action } }) => {
    if (!(await mayLeave())) return;
    if (BACK_ACTIONS.includes(action.type)) onClose();
    else navigation.dispatch(action);
  });
  return async () => (await mayLeave()) && onClose();
}
