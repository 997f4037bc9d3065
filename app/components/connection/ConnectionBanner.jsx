import { MINUTE_MS } from '@solar-monitor/domain/timing.js';
import { whenText } from '../../helpers/formatTime';
import { useFreshness } from '../../hooks/useFreshness';
import { useIsUpToDate } from '../../hooks/useIsUpToDate';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import { useStore } from '../../hooks/useStore';
import { connection, reconnectNow } from '../../services/connection';
import { Banner } from '../Banner';

/**
 * Says "Last updated" while the app is offline and, given a `siteId`, also while that site's
 * readings are old. Otherwise it draws nothing.
 */
export function ConnectionBanner({ siteId, style }) {
  const { state, heardAt } = useStore(connection);
  const { live, updatedAt } = useFreshness(siteId);
  const upToDate = useIsUpToDate();
  const timezone = useSite(siteId)?.timezone;
  const now = useNow(MINUTE_MS);
  const lastUpdated = (time) => `Last updated ${whenText(time, timezone, now)}`;

  if (state === 'offline') {
    const time = updatedAt ?? heardAt;
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={time ? lastUpdated(time) : 'Offline'}
        detail="No connection to the server. Alerts cannot reach you."
        action={{ label: 'Reconnect', onPress: reconnectNow }}
        style={style}
      />
    );
  }
  if (!upToDate || live || updatedAt === null) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      message={lastUpdated(updatedAt)}
      detail="The gateway has stopped reporting. These readings are not live."
      style={style}
    />
  );
}
