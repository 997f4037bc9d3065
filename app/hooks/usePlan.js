import { api } from '../api/client';
import { useAction } from './useAction';
import { useCommandAccess } from './useCommandAccess';
import { useResource } from './useResource';

/**
 * A site's 'schedule' or 'generator' plan: the `resource` of what its gateway runs, and the action
 * to `save` another. It is `locked` while a save is unanswered, since its outcome is still open.
 */
export function usePlan(siteId, kind) {
  const path = `/sites/${siteId}/${kind}`;
  // Mounting fetches again, since a save must not build on an outdated plan.
  const resource = useResource(path, null, { staleTime: 0 });
  const access = useCommandAccess(siteId, kind);
  const save = useAction((plan) => api.put(path, plan), { refreshes: [path] });
  const pending = resource.data?.push?.state === 'pending';
  const locked = Boolean(access.obstacle) || pending || save.isPending;
  return { ...access, resource, save, pending, locked };
}
