import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../testing/gatewayProcess.js';
import { createOutbox } from './outbox.js';
import { openSpool } from './spool.js';

const START = Date.UTC(2026, 0, 1);
const REPORTS = 4000;

/** A backlog of 1 KB reports. `answer(afterMs)` acknowledges the oldest message, and gives it. */
function backlog(t, file = ':memory:') {
  const spool = openSpool(file);
  t.after(spool.close);
  spool.transaction(() => {
    for (let number = 0; number < REPORTS; number++) {
      spool.append({ epoch: null, uptime: START + number }, [String(number).padEnd(1000)]);
    }
  });
  const [sent, rejected] = [[], []];
  let now = START;
  const outbox = createOutbox({
    spool,
    now: () => now,
    send: (text) => sent.push(JSON.parse(text)),
    onRejected: (reports) => rejected.push(...reports),
  });
  function answer(afterMs, rejectedThere = []) {
    outbox.fill();
    now += afterMs;
    const message = sent.shift();
    outbox.acknowledge({ seq: message.seq, rejected: rejectedThere });
    return message.reports;
  }
  return { spool, answer, rejected };
}

test('batches grow on a fast link, and shrink when it turns slow', (t) => {
  const { answer } = backlog(t);
  const sizes = (count, afterMs) => Array.from({ length: count }, () => answer(afterMs).length);
  const slow = sizes(5, 5000);
  assert.equal(new Set(slow).size, 1);
  assert.ok(sizes(12, 10).at(-1) > 7 * slow[0]);
  assert.equal(sizes(5, 5000).at(-1), slow[0]);
});

test('a rejection names its own report within a batch', (t) => {
  const { answer, rejected } = backlog(t);
  answer(10);
  const reports = answer(10, [{ index: 7, reason: 'No.' }]);
  assert.deepEqual(
    rejected.map(({ points, reason }) => [JSON.parse(points), reason]),
    [[reports[7].points, 'No.']],
  );
});

test('a spool gives its disk space back once it is drained', (t) => {
  const file = path.join(scratchFolder(t), 'site.spool');
  const { spool, answer } = backlog(t, file);
  assert.ok(statSync(file).size > REPORTS * 1000);
  while (spool.waiting > 0) answer(10);
  spool.close();
  assert.ok(statSync(file).size < 100_000);
});
