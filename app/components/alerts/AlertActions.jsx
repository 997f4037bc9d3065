import { mayActAs } from '@solar-monitor/domain/roles.js';

import { useAcknowledge } from '../../hooks/useAcknowledge';
import { useResource } from '../../hooks/useResource';
import { useRules } from '../../hooks/useRules';
import { Banner } from '../Banner';
import { Button } from '../Button';

export function AcknowledgeAlert({ alert }) {
  const acknowledge = useAcknowledge(alert.id);
  return (
    <>
      <Banner
        tone="critical"
        message={acknowledge.error && 'Not acknowledged'}
        detail={acknowledge.error?.message}
      />
      <Button
        label="Acknowledge"
        icon="check"
        busy={acknowledge.isPending}
        disabled={acknowledge.disabled}
        onPress={acknowledge.mutate}
      />
    </>
  );
}

/** A way to the rule behind an alert, or else to its device, while that still exists. */
export function CauseLink({ alert: { ruleId, deviceId }, site, navigation }) {
  const siteId = site.id;
  const rules = useRules(siteId).data;
  const devices = useResource(`/sites/${siteId}/devices`).data;
  if (rules?.some(({ id }) => id === ruleId)) {
    return (
      <Button
        variant="secondary"
        label={mayActAs('operator', site) ? 'Edit threshold' : 'View threshold'}
        onPress={() => navigation.navigate('Thresholds', { siteId, ruleId })}
      />
    );
  }
  if (!rules || !devices?.some(({ id }) => id === deviceId)) return null;
  return (
    <Button
      variant="secondary"
      label="View device"
      onPress={() => navigation.navigate('Device', { siteId, deviceId })}
    />
  );
}
