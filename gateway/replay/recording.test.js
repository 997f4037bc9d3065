import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../testing/gatewayProcess.js';
import { openRecording } from './recording.js';

const TS = '2025-06-13T14:30:00.000Z';
const LONDON = { timezone: 'Europe/London' };

async function read(t, text, options) {
  const file = path.join(scratchFolder(t), 'site.csv');
  writeFileSync(file, text);
  const rows = [];
  for await (const { line, ts, values, problem } of (await openRecording(file, options)).rows()) {
    rows.push(problem ? `${line}: ${problem}` : { ts: new Date(ts).toISOString(), ...values });
  }
  return rows;
}

const readTimes = async (t, times, options) => {
  const text = ['ts;socPct', ...times.map((time) => `${time};50`)].join('\n');
  return (await read(t, text, options)).map((row) => row.ts ?? row);
};

test('a file reads the same however it was saved', async (t) => {
  const forms = [
    `ts,pvKw,socPct\n${TS},1.25,54.5\n`,
    `\uFEFF"TS";"PVKW";"SOCPCT"\r\n"${TS}";"1,25";"54,5"\r\n;;\r\n`,
    `Export of "Home\n\nsep=;\nTimestamp;PV (kW);SOC %\n\n${TS};1,25 kW;54,5%`,
    `soc_pct\tnote\tts\tpv_w\r 54.5 \tok\t${TS}\t1,250.0\r`,
    `ts,pvKw,socPct,\n# comment\nts,pvKw,socPct,\n${TS},"1,25",5.45e1`,
    `Date,Time,pvKw,socPct\n13/06/2025,15:30,+1.25,54.5`,
    `ts,pvKw,socPct\nUTC,[kW],%\n${TS},１．２５,54.5\nTotal,1.25,`,
  ];
  for (const form of forms) {
    assert.deepEqual(await read(t, form, LONDON), [{ ts: TS, pvKw: 1.25, socPct: 54.5 }], form);
  }
});

test('times may be spelt in many ways', async (t) => {
  const spellings = [
    ...['2025-06-13 15:30', '2025/6/13 15:30:00', '13.06.2025 15:30', '13/06/25, 15:30:00'],
    ...['6/13/2025 3:30 PM', '13-Jun-2025 15:30', 'June 13, 2025 03:30:00 pm', '45821,645833333'],
    ...['2025-06-13T20:15:00+05:45', '2025-06-13 07:30:00 -0700', 'Fri, 13 Jun 2025 14:30:00 GMT'],
    ...['2025-06-13T14:30:00.000000Z', '2025-06-13 14:30:00+00', '1749825000', '1749825000000'],
  ];
  for (const time of spellings) assert.deepEqual(await readTimes(t, [time], LONDON), [TS], time);
});

test('midnight and noon are read on either clock, and a time that no clock shows is refused', async (t) => {
  const at = async (...clocks) =>
    readTimes(
      t,
      clocks.map((clock) => `2025-06-13 ${clock}`),
      { timezone: 'UTC' },
    );
  assert.deepEqual(await at('12:05 AM', '12:05 pm', '0:00:01,5', '24:00'), [
    '2025-06-13T00:05:00.000Z',
    '2025-06-13T12:05:00.000Z',
    '2025-06-13T00:00:01.500Z',
    '2025-06-14T00:00:00.000Z',
  ]);
  for (const row of await at('24:01', '13:00 PM', '0:30 AM', '10:60', '10:00:60')) {
    assert.match(row, /is not a date and time/);
  }
});

test("a spreadsheet's ways to write a negative number", async (t) => {
  for (const cell of ['(0,5)', '0,5-', '−0,5 kW']) {
    assert.equal((await read(t, `ts;gridKw\n${TS};${cell}`))[0].gridKw, -0.5, cell);
  }
});

test('no value is unknown, never 0', async (t) => {
  for (const cell of ['', 'NaN', 'n/a', 'null', '-', 'unavailable', '#DIV/0!']) {
    const rows = await read(t, `ts,pvKw,socPct\n${TS},${cell},5`);
    assert.deepEqual(rows, [{ ts: TS, pvKw: null, socPct: 5 }]);
  }
});

test('a broken row is named, and costs only itself', async (t) => {
  const broken = [`${TS},"1,2`, `${TS},1`, `${TS},1,2,3`, `${TS},0x1,2`, '2025-02-30T10:00Z,1,2'];
  assert.deepEqual(await read(t, ['ts,pvKw,socPct', ...broken, `${TS},1,2`].join('\n')), [
    '2: a quote is not closed',
    '3: it has 2 cell(s), but the header has 3',
    '4: it has 4 cell(s), but the header has 3',
    '5: pvKw is "0x1", which is not a number',
    '6: "2025-02-30T10:00Z" is not a date and time, such as 2025-06-01T14:30:00Z',
    { ts: TS, pvKw: 1, socPct: 2 },
  ]);
});

test('what is ambiguous is refused, unless the file or an option settles it', async (t) => {
  await assert.rejects(readTimes(t, ['2025-06-13 15:30']), /line 2: .*--timezone/);
  await assert.rejects(readTimes(t, [TS], { timezone: 'London' }), /Unknown time zone/);

  const date = '01/02/2025 10:00';
  await assert.rejects(readTimes(t, [date], LONDON), /line 2: .*--date-order/);
  assert.match((await readTimes(t, [date, '13/02/2025 10:00'], LONDON))[0], /^2025-02-01/);
  assert.match((await readTimes(t, [date], { ...LONDON, dateOrder: 'mdy' }))[0], /^2025-01-02/);

  const number = `ts;pvKw\n${TS};1,234`;
  await assert.rejects(read(t, number), /line 2: .*--decimal/);
  assert.equal((await read(t, `${number}\n${TS};0,5`))[0].pvKw, 1.234);
  assert.match((await read(t, `${number}\n${TS};0.5`))[0], /^2: .*--decimal/);
  assert.equal((await read(t, number, { decimal: ',' }))[0].pvKw, 1.234);
  assert.equal((await read(t, number, { decimal: '.' }))[0].pvKw, 1234);
});

test('the hour that comes twice is told apart by order, and one that was skipped is refused', async (t) => {
  const clocks = ['00:50', '01:10', '01:50', '01:10', '01:50', '02:10'];
  const autumn = clocks.map((clock) => `2025-10-26 ${clock}`);
  assert.deepEqual(
    (await readTimes(t, autumn, LONDON)).map((ts) => ts.slice(11, 16)),
    ['23:50', '00:10', '00:50', '01:10', '01:50', '02:10'],
  );
  assert.match((await readTimes(t, ['2025-10-26 01:30'], LONDON))[0], /came twice/);
  assert.match((await readTimes(t, ['2025-03-30 01:30'], LONDON))[0], /skipped/);
});

test('a file that is no recording says what one needs', async (t) => {
  await assert.rejects(read(t, 'a,b\n1,2'), /no header row.*ts column/);
  await assert.rejects(read(t, 'ts,socPct\n'), /no rows/);
  await assert.rejects(read(t, 'ts,socPct,SOC\n'), /two columns give socPct/);
  await assert.rejects(read(t, `ts,pvKw\n,W\n${TS},900`), /line 2 gives "W" as the unit of pvKw/);
});
