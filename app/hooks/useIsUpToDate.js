import { connection } from '../services/connection';
import { sitesFetchedDuring } from '../services/sites';
import { useStore } from './useStore';

/** True once the app is connected and has caught up. Only then does an old reading mean a silent site. */
export function useIsUpToDate() {
  const current = useStore(connection);
  return useStore(sitesFetchedDuring) === current && current.state === 'live';
}
