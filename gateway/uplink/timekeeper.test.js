import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { openSpool } from './spool.js';
import { createTimekeeper } from './timekeeper.js';

const START = Date.UTC(2026, 0, 1);

/** A machine that can reboot and have its clock set, beside the true time. */
function machine() {
  const spool = openSpool(':memory:');
  let trueTime = START;
  let wallErrorMs;
  let clock;
  let time;
  const actions = {
    boot(errorMs) {
      const bootedAt = trueTime;
      wallErrorMs = errorMs;
      const uptime = () => trueTime - bootedAt;
      clock = { bootId: String(bootedAt), uptime, now: () => trueTime + wallErrorMs };
      actions.restart();
      trueTime += MINUTE_MS;
    },
    bootAt1970: () => actions.boot(-trueTime),
    restart: () => (time = createTimekeeper(spool, clock)),
    restartUnderNewBootId() {
      clock = { ...clock, bootId: 'another' };
      actions.restart();
    },
    setClock: (errorMs) => (wallErrorMs = errorMs),
    wait: (ms) => (trueTime += ms),
    report() {
      spool.append(time.stamp(), trueTime);
      trueTime += 5000;
    },
    meetServer: (serverErrorMs = 0) => time.settle(trueTime + serverErrorMs, 0),
    errors: () => [...spool.from(0)].map(({ ts, points }) => ts && ts - Number(points)),
  };
  return actions;
}

test('reports spooled on a wrong clock get their true times, across a restart', () => {
  for (const errorMs of [-START, -3 * HOUR_MS, 0, 400 * DAY_MS]) {
    const { boot, report, restart, wait, meetServer, errors } = machine();
    boot(errorMs);
    report();
    restart();
    wait(DAY_MS);
    report();
    assert.equal(meetServer(), errorMs);
    report();
    assert.deepEqual(errors(), [0, 0, 0]);
  }
});

test('a clock that is set during an outage corrects what came before, even after a reboot', () => {
  const { boot, bootAt1970, report, setClock, wait, meetServer, errors } = machine();
  bootAt1970();
  report();
  setClock(0);
  report();
  wait(HOUR_MS);
  boot(-HOUR_MS);
  meetServer();
  assert.deepEqual(errors(), [0, 0]);
});

test('a clock that stays ahead is corrected across a reboot', () => {
  const { boot, report, meetServer, errors } = machine();
  boot(DAY_MS);
  report();
  boot(DAY_MS);
  meetServer();
  assert.deepEqual(errors(), [0]);
});

test('a time that cannot be known is not made up', () => {
  const { boot, bootAt1970, report, wait, meetServer, errors } = machine();
  for (const reboot of [bootAt1970, () => boot(0)]) {
    bootAt1970();
    report();
    wait(HOUR_MS);
    reboot();
    meetServer();
  }
  assert.deepEqual(errors(), [null, null]);
});

test('a report that may have been sent keeps its time, so that a resend is a repeat', () => {
  const { boot, report, setClock, meetServer, errors } = machine();
  boot(0);
  meetServer();
  report();
  setClock(HOUR_MS);
  report();
  meetServer(30_000);
  report();
  assert.deepEqual(errors(), [0, 0, 30_000]);
});

test('where each run counts as a boot, an earlier run keeps its times', () => {
  const { boot, report, restartUnderNewBootId, wait, meetServer, errors } = machine();
  boot(0);
  wait(DAY_MS);
  report();
  restartUnderNewBootId();
  meetServer();
  assert.deepEqual(errors(), [0]);
});
