import { useMutation } from '@tanstack/react-query';
import { refreshResources } from '../services/resources';
import { useOffline } from './useOffline';

/**
 * Wraps a call that changes something. Gives TanStack Query's mutation (`mutate`, `mutateAsync`,
 * `isPending`, `error`) and `disabled`, which is true offline and while the call runs.
 * The paths in `refreshes` are fetched again before it counts as done.
 */
export function useAction(perform, { refreshes = [], ...options } = {}) {
  const offline = useOffline();
  const mutation = useMutation({
    ...options,
    async mutationFn(input) {
      const result = await perform(input);
      await refreshResources(refreshes);
      return result;
    },
  });
  return { ...mutation, disabled: offline || mutation.isPending };
}
