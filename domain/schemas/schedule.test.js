import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scheduleSchema, slotSchema } from './schedule.js';

const SLOT = {
  days: [1],
  start: '01:00',
  end: '05:00',
  mode: 'charge',
  powerKw: 2,
  targetSocPct: 90,
};

const clockTime = (hour) => `${String(hour).padStart(2, '0')}:00`;

const hours = (from, to, days = [1]) => ({
  ...SLOT,
  days,
  start: clockTime(from),
  end: clockTime(to),
});

function problems(schema, value) {
  try {
    schema.validateSync(value, { abortEarly: false });
    return [];
  } catch (error) {
    return error.inner.map(({ path, message }) => `${path}: ${message}`);
  }
}

const slotProblems = (changes) => problems(slotSchema(5, []), { ...SLOT, ...changes });

const planProblems = (slots) => problems(scheduleSchema(5), { slots });

const EDGES = {
  powerKw: { valid: [0.1, 5, '2,5'], invalid: [0.099, 5.001, 0, -1, '', 'much', null] },
  targetSocPct: { valid: [10, 100, '55'], invalid: [9, 101, 50.5, '', null] },
  start: { valid: ['00:00', '04:59'], invalid: ['24:00', '1:00', '01:60', '', null, {}] },
  end: { valid: ['01:01', '23:59', '24:00'], invalid: ['01:00', '00:59', '00:00', '24:01', ''] },
  days: {
    valid: [[1], [7], [1, 2, 3, 4, 5, 6, 7]],
    invalid: [[], [0], [8], [1.5], [null], 1, null],
  },
  mode: { valid: ['charge', 'discharge'], invalid: ['idle', undefined] },
};

for (const [field, { valid, invalid }] of Object.entries(EDGES)) {
  test(`a slot's ${field} is checked at its edges`, () => {
    for (const value of valid) assert.deepEqual(slotProblems({ [field]: value }), []);
    for (const value of invalid) {
      const found = slotProblems({ [field]: value });
      assert.ok(found.length > 0, `accepted ${JSON.stringify(value)}`);
      assert.ok(
        found.every((problem) => problem.startsWith(field)),
        found.join('; '),
      );
    }
  });
}

test('a slot across midnight is told how to split', () => {
  assert.match(slotProblems({ start: '22:00', end: '02:00' })[0], /add two slots/);
});

test('power has no upper limit while the inverter rating is unknown', () => {
  assert.deepEqual(problems(slotSchema(null, []), { ...SLOT, powerKw: 500 }), []);
});

test('days are sorted and counted once', () => {
  assert.deepEqual(slotSchema(5, []).cast({ ...SLOT, days: [7, 1, 7] }).days, [1, 7]);
});

test('an overlap names the other slot and the day, in a plan and in the form', () => {
  const message = 'This overlaps the 01:00–05:00 slot on Monday';
  assert.deepEqual(planProblems([hours(1, 5), hours(4, 6)]), [`slots[1].start: ${message}`]);
  assert.deepEqual(problems(slotSchema(5, [hours(1, 5)]), hours(4, 6)), [`start: ${message}`]);
});

test('slots may touch, but not share a minute', () => {
  assert.deepEqual(planProblems([hours(1, 5), hours(5, 24)]), []);
  assert.equal(planProblems([hours(1, 5), { ...hours(5, 24), start: '04:59' }]).length, 1);
});

test('a plan is valid exactly when no hour of the week is taken twice', () => {
  const slot = fc
    .tuple(
      fc.nat(23),
      fc.integer({ min: 1, max: 6 }),
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 3 }),
    )
    .map(([from, length, days]) => ({ from, to: Math.min(24, from + length), days }));
  const property = fc.property(fc.array(slot, { maxLength: 6 }), (slots) => {
    const taken = slots.flatMap(({ from, to, days }) =>
      days.flatMap((day) => Array.from({ length: to - from }, (_, hour) => day * 24 + from + hour)),
    );
    const found = planProblems(slots.map(({ from, to, days }) => hours(from, to, days)));
    assert.equal(found.length === 0, new Set(taken).size === taken.length);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a plan holds from 0 to 24 slots', () => {
  const full = Array.from({ length: 24 }, (_, hour) => hours(hour, hour + 1));
  assert.deepEqual(planProblems([]), []);
  assert.deepEqual(planProblems(full), []);
  assert.deepEqual(planProblems([...full, hours(0, 1, [2])]), [
    'slots: A site may have at most 24 slots',
  ]);
});

test('a plan of the wrong shape is refused with a reason', () => {
  for (const slots of [undefined, null, 'all', {}, [null], [7], [[]], [SLOT, { days: 'x' }]]) {
    assert.ok(planProblems(slots).length > 0, `accepted ${JSON.stringify(slots)}`);
  }
});
