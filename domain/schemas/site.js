import moment from 'moment-timezone';
import { object } from 'yup';
import { ROLES } from '../roles.js';
import { emailField } from './account.js';
import {
  choiceField,
  decimalField,
  requiredText,
  switchField,
  textField,
  within,
} from './fields.js';

export const SITE_TYPES = ['residential', 'commercial'];
export const MAX_MEMBERS_PER_SITE = 200;

// Wide enough for currencies such as the rupiah and the rial.
const MAX_TARIFF = 1_000_000;

export const tariffField = within(decimalField('Tariff'), 0, MAX_TARIFF);

const zoneNamed = (typed) => moment.tz.zone(typed.replaceAll(' ', '_'));

const timezoneField = textField('Time zone', 64)
  .transform((name) => (typeof name === 'string' && zoneNamed(name)?.name) || name)
  .test(
    'known',
    'Time zone must be a name such as Europe/London',
    (name) => name == null || Boolean(moment.tz.zone(name)?.name),
  );

const currencyField = textField('Currency', 64)
  .transform((code) => (typeof code === 'string' ? code.toUpperCase() || null : code))
  .matches(/^[A-Z]{3}$/, 'Currency must be a three-letter code, such as EUR');

export const siteSchema = object({
  name: requiredText('Site name', 60),
  gatewaySerial: requiredText('Gateway serial', 64),
  type: choiceField('Type', SITE_TYPES),
  timezone: timezoneField,
  tariffPerKwh: tariffField.nullable(),
  currency: currencyField.nullable(),
});

export const memberSchema = object({
  email: emailField,
  role: choiceField('Role', ROLES).required('Role is required'),
});

export const memberChangeSchema = object({
  role: choiceField('Role', ROLES),
  viewOnly: switchField('View only'),
});
