import { DEVICE_KINDS, FIELDS } from '../../domain/readings.js';
import {
  choice,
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

export const DEVICE = named('Device', {
  ...each(['id', 'siteId'], ID),
  ...each(['serial', 'name'], TEXT),
  kind: choice(...DEVICE_KINDS),
  ...each(['model', 'firmwareVersion'], orNull(TEXT)),
  ...each(['capacityKwh', 'ratedKw'], orNull(NUMBER)),
  stopState: choice('running', 'stopping', 'stopped', 'failed'),
  reports: listOf(choice(...FIELDS)),
  online: FLAG,
  lastSeen: orNull(TIME),
  latest: orNull(record({ ts: TIME, ...each(FIELDS, orNull(NUMBER)) })),
});
