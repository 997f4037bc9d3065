import { COMPARATORS, RULE_METRICS, SEVERITIES } from '../../domain/alertStep.js';
import { DEVICE_KINDS } from '../../domain/readings.js';
import {
  choice,
  COUNT,
  each,
  FLAG,
  ID,
  named,
  NUMBER,
  orNull,
  TEXT,
  TIME,
} from '../http/shapes.js';

export const RULE = named('Rule', {
  ...each(['id', 'siteId'], ID),
  metric: choice(...RULE_METRICS),
  comparator: choice(...COMPARATORS),
  value: NUMBER,
  severity: choice(...SEVERITIES),
  enabled: FLAG,
  deviceKind: orNull(choice(...DEVICE_KINDS)),
  forSeconds: COUNT,
});

export const ALERT = named('Alert', {
  ...each(['id', 'siteId'], ID),
  ...each(['deviceId', 'ruleId', 'ackBy'], orNull(ID)),
  ...each(['code', 'title', 'summary', 'message', 'siteName'], TEXT),
  ...each(['deviceName', 'ackByName'], orNull(TEXT)),
  source: choice('rule', 'device_alarm'),
  severity: RULE.properties.severity,
  state: choice('active', 'acknowledged', 'cleared'),
  metric: orNull(RULE.properties.metric),
  comparator: orNull(RULE.properties.comparator),
  ...each(['threshold', 'value', 'worstValue'], orNull(NUMBER)),
  raisedAt: TIME,
  ...each(['worstAt', 'notifiedAt', 'ackAt', 'emailedAt', 'clearedAt'], orNull(TIME)),
  clearReason: orNull(choice('recovered', 'rule_changed', 'device_retired', 'escalated')),
});
