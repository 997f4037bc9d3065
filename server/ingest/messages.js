import Ajv from 'ajv';
import { SEVERITIES } from '../../domain/alertStep.js';
import {
  MAX_ALARMS_PER_DEVICE,
  MAX_DEVICES_PER_SITE,
  MAX_REPORTS_PER_MESSAGE,
} from '../../domain/limits.js';
import { DEVICE_KINDS, FIELDS } from '../../domain/readings.js';

// The shapes of what gateways send. Unknown keys are allowed, so that newer gateways still fit.

const ajv = new Ajv({ allowUnionTypes: true });

const text = (maxLength, ...otherTypes) => ({
  type: ['string', ...otherTypes],
  maxLength,
  pattern: '^[^\\u0000]*$',
});
const list = (items, maxItems) => ({ type: 'array', items, maxItems });
const record = (required, properties) => ({ type: 'object', required, properties });

const serial = { ...text(64), minLength: 1 };
const rating = { type: ['number', 'null'], minimum: 0, maximum: 1e6 };

const devices = list(
  record(['serial', 'kind'], {
    serial,
    kind: { enum: DEVICE_KINDS },
    name: text(60, 'null'),
    model: text(120, 'null'),
    firmwareVersion: text(64, 'null'),
    capacityKwh: rating,
    ratedKw: rating,
  }),
  MAX_DEVICES_PER_SITE,
);

const result = record(['id', 'ok'], {
  id: text(64),
  ok: { type: 'boolean' },
  error: text(2000, 'null'),
});

const alarms = list(
  record(['code'], {
    code: { ...text(120, 'integer'), minLength: 1 },
    message: text(500, 'null'),
    severity: { enum: SEVERITIES },
  }),
  MAX_ALARMS_PER_DEVICE,
);

const reports = { type: 'array', maxItems: MAX_REPORTS_PER_MESSAGE };

/** A check gives null for a sound value, or else a sentence that names the first problem. */
function checker(schema) {
  const isValid = ajv.compile(schema);
  return (value, name) => {
    if (isValid(value)) return null;
    const [{ instancePath, message, params }] = isValid.errors;
    const allowed = params.allowedValues ? `: ${params.allowedValues.join(', ')}` : '';
    return `${name}${instancePath.replaceAll('/', '.')} ${message}${allowed}`;
  };
}

export const checkHello = checker(
  record(['devices'], { devices, commands: list(text(32), 16), results: list(result, 200) }),
);
export const checkResult = checker(result);
export const checkReports = checker(
  record(['seq', 'reports'], { seq: { type: 'integer' }, reports }),
);
export const POSTED_REPORTS = record(['reports'], { devices, reports });
export const checkPostedReports = checker(POSTED_REPORTS);

export const checkReport = checker(
  record(['points'], { points: { type: 'array', maxItems: MAX_DEVICES_PER_SITE } }),
);
export const checkAlarms = checker(alarms);
export const checkPoint = checker(
  record(['serial'], {
    serial: { type: 'string' },
    running: { type: ['boolean', 'null'] },
    ...Object.fromEntries(FIELDS.map((field) => [field, { type: ['number', 'null'] }])),
  }),
);
