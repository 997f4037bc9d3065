import { calculatorSchema } from '../../domain/schemas/calculator.js';
import { choice, each, ID, named, NUMBER, record, TEXT, TIME } from '../http/shapes.js';

const CALCULATION = record({
  type: choice('calculator'),
  inputs: record(each(Object.keys(calculatorSchema.fields), NUMBER)),
  result: record(each(['dailyYieldKwh', 'selfUsePct', 'yearlySavings'], NUMBER)),
});

const SCREENSHOT = record({ type: choice('screenshot'), fileUrl: TEXT });

export const MESSAGE = named('FeedbackMessage', {
  ...each(['id', 'userId'], ID),
  body: TEXT,
  attachment: { anyOf: [CALCULATION, SCREENSHOT, { type: 'null' }] },
  from: choice('user', 'support'),
  sentAt: TIME,
});
