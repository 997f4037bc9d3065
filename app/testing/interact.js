import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './renderScreen';

/** Taps a control by its accessible name, and lets what follows happen. */
export const press = (name, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text), 0);
