import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './renderScreen';

export const button = (name) => screen.getByRole('button', { name });

/** Taps a control by its accessible name, and lets what follows happen without waiting for its end. */
export const press = (name, role = 'button') =>
  settle(() => void fireEvent.press(screen.getByRole(role, { name })));

export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text), 0);
