import { object } from 'yup';
import { calculatorSchema } from './calculator.js';
import { choiceField, requiredText } from './fields.js';

const calculatorAttachment = object({
  type: choiceField('Attachment type', ['calculator']).required('Attachment type is required'),
  inputs: calculatorSchema.typeError('Calculator inputs must be an object'),
});

/** A screenshot is not part of this: it travels beside `body` in a multipart form. */
export const feedbackSchema = object({
  body: requiredText('Message', 2000, { multiline: true }),
  attachment: calculatorAttachment
    .typeError('Attachment must be an object')
    .nullable()
    .default(null),
});
