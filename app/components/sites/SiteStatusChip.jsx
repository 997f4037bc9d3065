import { useIsLive } from '../../hooks/useFreshness';
import { useStore } from '../../hooks/useStore';
import { connection } from '../../services/connection';
import { Chip, StatusChip } from '../Chip';

/** Online, offline or alarm. Cut off from the server it says Unknown, since any other is a guess. */
export function SiteStatusChip({ siteId, inAlarm }) {
  const connected = useStore(connection, ({ state }) => state === 'live');
  const live = useIsLive(siteId);
  if (!connected) return <Chip label="Unknown" icon="help-circle-outline" />;
  if (!live) return <StatusChip status="offline" />;
  return <StatusChip status={inAlarm ? 'alarm' : 'online'} />;
}
