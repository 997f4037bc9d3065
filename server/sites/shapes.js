import { FIELDS } from '../../domain/readings.js';
import { ROLES } from '../../domain/roles.js';
import { SITE_TYPES } from '../../domain/schemas/site.js';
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

const MEMBERSHIP = { role: choice(...ROLES), viewOnly: FLAG };

const TELEMETRY = named('Telemetry', {
  type: choice('telemetry'),
  siteId: ID,
  ...each(['ts', 'receivedAt'], TIME),
  ...each(FIELDS, orNull(NUMBER)),
  partial: FLAG,
  partialFields: listOf(choice(...FIELDS)),
  devices: listOf(record({ id: ID }, each(FIELDS, NUMBER))),
});

export const SITE = named('Site', {
  id: ID,
  ...each(['name', 'timezone', 'gatewaySerial'], TEXT),
  type: choice(...SITE_TYPES),
  tariffPerKwh: orNull(NUMBER),
  currency: orNull(TEXT),
  status: choice('online', 'offline', 'alarm'),
  lastSeen: orNull(TIME),
  ...MEMBERSHIP,
  unreadAlerts: COUNT,
  commands: listOf(TEXT),
  latest: orNull(TELEMETRY),
});

export const GATEWAY_KEY = record({ gatewayKey: TEXT });

export const NEW_SITE = named('NewSite', { ...SITE.properties, ...GATEWAY_KEY.properties });

export const MEMBER = named('Member', { userId: ID, email: TEXT, ...MEMBERSHIP });
