import { useResource } from './useResource';

/** The resource of a site's alert rules. */
export const useRules = (siteId) => useResource(`/sites/${siteId}/rules`);
