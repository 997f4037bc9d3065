import { object } from 'yup';
import { choiceField, requiredText, switchField, textField } from './fields.js';

export const MAX_DISPLAY_NAME = 40;
export const UNIT_CHOICES = ['kW', 'W'];

export const emailField = requiredText('E-mail', 254)
  .transform((address) => (typeof address === 'string' ? address.toLowerCase() : address))
  .email('Enter an e-mail address, such as name@example.com');

export const profileSchema = object({
  displayName: requiredText('Display name', MAX_DISPLAY_NAME),
  notifyCritical: switchField('Critical alerts'),
  notifyWarning: switchField('Warnings'),
  units: choiceField('Units', UNIT_CHOICES),
});

export const signInSchema = object({
  email: emailField,
  returnTo: textField('Return address', 500),
  codeChallenge: textField('Code challenge', 43).matches(
    /^[\w-]{43}$/,
    'Code challenge must be a SHA-256 hash in base64url',
  ),
});

export const grantSchema = object({
  grant: requiredText('Grant', 128),
  codeVerifier: textField('Code verifier', 128).nullable(),
});

export const signOutSchema = object({ everywhere: switchField('Everywhere').default(false) });
