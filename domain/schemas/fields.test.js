import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decimalField, textField } from './fields.js';
import { siteSchema } from './site.js';

test('a number may have a decimal comma, spaces around it, or the digits of another keypad', () => {
  const typed = { ' 0,32 ': 0.32, '−5': -5, '.5': 0.5, '٤٥٫٥': 45.5, '۲۰': 20, '１９．５': 19.5 };
  for (const [text, number] of Object.entries(typed)) {
    assert.equal(decimalField('Tariff').validateSync(text), number);
  }
});

test('a number that could be read in two ways is refused', () => {
  const read = (text) => () => decimalField('Tariff').validateSync(text);
  assert.throws(read('−1,200'), /ambiguous: write -1200 or -1.200/);
  for (const text of ['1 200', '1.200,50', '1e2']) assert.throws(read(text), /must be a number/);
});

test('text stays on one line unless it is a message', () => {
  const pasted = 'Ridge\r\nFarm <b>\x1b\n';
  assert.equal(textField('Name', 60).validateSync(pasted), 'Ridge Farm <b>');
  const message = textField('Message', 60, { multiline: true });
  assert.equal(message.validateSync('One\r\nTwo\n'), 'One\nTwo');
});

test('a time zone may be typed in any case, and with spaces', () => {
  const { timezone } = siteSchema.partial().validateSync({ timezone: ' america/new york ' });
  assert.equal(timezone, 'America/New_York');
});
