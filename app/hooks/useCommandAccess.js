import { DEVICE_NOT_CONNECTED, unsupportedReason } from '@solar-monitor/domain/commands.js';
import { mayActAs } from '@solar-monitor/domain/roles.js';

import { useIsLive } from './useFreshness';
import { useOffline } from './useOffline';
import { useSite } from './useSite';

/** Whether the user `mayOperate` a site, and the `obstacle` to this kind of command, if any. */
export function useCommandAccess(siteId, kind) {
  const site = useSite(siteId);
  const offline = useOffline();
  const live = useIsLive(siteId);

  const silence = kind === 'estop' ? DEVICE_NOT_CONNECTED : 'Site not connected';
  const obstacle = offline
    ? 'Controls are off until the app reconnects'
    : (unsupportedReason(site.commands, kind) ?? (live ? null : silence));
  return { mayOperate: mayActAs('operator', site), obstacle };
}
