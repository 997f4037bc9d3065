import { mayActAs } from '@solar-monitor/domain/roles.js';

import { useSite } from './useSite';

/** Whose documents these are, and whether the user may upload and delete them. */
export function useDocumentAccess(siteId) {
  const site = useSite(siteId);
  return siteId
    ? { ownerName: site?.name, mayEdit: Boolean(site) && mayActAs('operator', site) }
    : { ownerName: 'Your account', mayEdit: true };
}
