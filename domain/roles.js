export const ROLES = ['viewer', 'operator', 'owner'];

/**
 * Whether a membership, `{ role, viewOnly }`, may do what the named role may. A view-only owner
 * gives up the operator's actions but keeps the owner's, and so can always switch back.
 */
export function mayActAs(needed, { role, viewOnly }) {
  if (needed === 'operator' && viewOnly) return false;
  return ROLES.indexOf(role) >= ROLES.indexOf(needed);
}
