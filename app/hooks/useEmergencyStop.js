import { DEVICE_NOT_CONNECTED } from '@solar-monitor/domain/commands.js';

import { api } from '../api/client';
import { refreshResources } from '../services/resources';
import { useAction } from './useAction';
import { useCommandAccess } from './useCommandAccess';
import { useLiveMessages } from './useLiveMessages';
import { useResource } from './useResource';

const STOP_STATE_AFTER = { applied: 'stopped', failed: 'failed', timeout: 'failed' };

/** The action to `stop` a device, and the `push` that explains its present stop state, if any. */
export function useEmergencyStop(device) {
  const path = `/devices/${device.id}/estop`;
  const { mayOperate, obstacle } = useCommandAccess(device.siteId, 'estop');
  const push = useResource(path, null, { staleTime: 0 }).data?.push;
  useLiveMessages(
    'push',
    (message) => message.push.deviceId === device.id && refreshResources([path]),
  );
  const isCurrent = push?.state === 'pending' || STOP_STATE_AFTER[push?.state] === device.stopState;
  return {
    mayOperate,
    obstacle: obstacle ?? (device.online ? null : DEVICE_NOT_CONNECTED),
    push: isCurrent ? push : null,
    stop: useAction(() => api.post(path), { refreshes: [path] }),
  };
}
