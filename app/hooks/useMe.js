import { useResource } from './useResource';

/** The resource of the signed-in user. */
export const useMe = () => useResource('/me');
