import { useQuery } from '@tanstack/react-query';
import { resourceQuery } from '../services/resources';

/**
 * GETs a path and gives TanStack Query's result: `data`, `error`, `isPending`, `refetch` and so on.
 * `data` outlives a failed refetch and a restart; `meta: { offline: false }` keeps it off the disk.
 * Live events and reconnecting fetch it again. Other `options` go to `useQuery`.
 */
export const useResource = (path, params, options) =>
  useQuery({ ...resourceQuery(path, params), ...options });
