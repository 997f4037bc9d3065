import { useIsLive } from '../../hooks/useFreshness';
import { useIsUpToDate } from '../../hooks/useIsUpToDate';
import { StatusChip } from '../Chip';

/** Online, offline or alarm. Cut off from the server it says Unknown, since any other is a guess. */
export function SiteStatusChip({ siteId, inAlarm }) {
  const upToDate = useIsUpToDate();
  const live = useIsLive(siteId);
  if (live) return <StatusChip status={inAlarm ? 'alarm' : 'online'} />;
  if (upToDate) return <StatusChip status="offline" />;
  return <StatusChip status="unknown" />;
}
