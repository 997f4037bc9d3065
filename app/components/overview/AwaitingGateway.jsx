import { mayActAs } from '@solar-monitor/domain/roles.js';

import { whenText } from '../../helpers/formatTime';
import { Card } from '../Card';
import { EmptyState } from '../States';

function explanation(site) {
  if (site.lastSeen) {
    const when = whenText(site.lastSeen, site.timezone);
    return `Gateway ${site.gatewaySerial} last reported ${when}. Check its power and its connection.`;
  }
  const advice = mayActAs('owner', site)
    ? 'Start it with this site’s key, and live power appears here within seconds. A lost key can be replaced.'
    : 'Live power appears here as soon as the site’s owner connects it.';
  return `Gateway ${site.gatewaySerial} has sent no live reading yet. ${advice}`;
}

/** Stands in for the flow diagram until there is a live reading to draw. */
export function AwaitingGateway({ site, onOpenSettings }) {
  const action = {
    label: 'Get a new key',
    variant: 'secondary',
    onPress: onOpenSettings,
  };
  return (
    <Card>
      <EmptyState
        icon="router-wireless"
        title="Waiting for the gateway"
        message={explanation(site)}
        action={mayActAs('owner', site) && !site.lastSeen && action}
      />
    </Card>
  );
}
