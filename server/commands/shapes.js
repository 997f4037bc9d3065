import { COMMAND_KINDS } from '../../domain/commands.js';
import { SLOT_MODES } from '../../domain/schemas/schedule.js';
import {
  choice,
  COUNT,
  each,
  FLAG,
  ID,
  listOf,
  named,
  NUMBER,
  orNull,
  record,
  TEXT,
  TIME,
} from '../http/shapes.js';

const SLOT = {
  days: listOf(COUNT),
  ...each(['start', 'end'], TEXT),
  mode: choice(...SLOT_MODES),
  powerKw: NUMBER,
  targetSocPct: COUNT,
};

const strategy = (number) => ({
  enabled: FLAG,
  ...each(['startSocPct', 'stopSocPct', 'ratedKw', 'maxOutputPct'], number),
});

export const PUSH = named('Push', {
  ...each(['id', 'siteId'], ID),
  kind: choice(...COMMAND_KINDS),
  deviceId: orNull(ID),
  payload: {
    anyOf: [{ slots: listOf(record(SLOT)) }, strategy(NUMBER), { serial: TEXT }].map((fields) =>
      record(fields),
    ),
  },
  state: choice('pending', 'applied', 'failed', 'timeout'),
  error: orNull(TEXT),
  sentByName: TEXT,
  ...each(['sentAt', 'expiresAt'], TIME),
  resolvedAt: orNull(TIME),
});

export const NEWEST_PUSH = record({ push: orNull(PUSH) });

const PLAN = {
  siteId: ID,
  appliedPushId: orNull(ID),
  appliedAt: orNull(TIME),
  ...NEWEST_PUSH.properties,
};

export const SCHEDULE = named('Schedule', {
  ...PLAN,
  slots: listOf(record({ id: TEXT, siteId: ID, ...SLOT })),
  maxPowerKw: orNull(NUMBER),
});

export const GENERATOR_STRATEGY = named('GeneratorStrategy', {
  ...PLAN,
  ...strategy(orNull(NUMBER)),
});
