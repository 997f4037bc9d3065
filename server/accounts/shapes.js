import { UNIT_CHOICES } from '../../domain/schemas/account.js';
import { choice, each, FLAG, ID, named, TEXT, TIME } from '../http/shapes.js';

export const USER = named('User', {
  id: ID,
  ...each(['email', 'displayName'], TEXT),
  ...each(['notifyCritical', 'notifyWarning', 'emailAlerts'], FLAG),
  units: choice(...UNIT_CHOICES),
  createdAt: TIME,
});

export const SESSION = named('Session', { token: TEXT, expiresAt: TIME, user: USER });
