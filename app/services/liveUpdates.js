import { liveMessages } from './connection';
import { applyAlerts } from './openAlerts';
import { refreshEverything, refreshResources } from './resources';
import { applyStatuses } from './sites';

// A fleet can change all at once, so changes are gathered and applied together.
const GATHER_MS = 100;

function pathsChanged({ siteId, what }) {
  if (what === 'sites') return ['/sites', '/alerts', '/documents'];
  if (what === 'site') return ['/sites', `/sites/${siteId}`, `/sites/${siteId}/reports`];
  if (what === 'alerts') return ['/alerts', `/sites/${siteId}/alerts`];
  if (what === 'documents') return ['/documents', `/sites/${siteId}/documents`];
  if (what === 'rules') return [`/sites/${siteId}/rules`, `/sites/${siteId}/time-to-go`];
  return [`/sites/${siteId}/${what}`];
}

const pathsOfPush = ({ id, siteId, kind }) => [
  `/pushes/${id}`,
  `/sites/${siteId}/pushes`,
  `/sites/${siteId}/${kind === 'estop' ? 'devices' : kind}`,
];

/** Keeps fetched data in step with the live socket. */
export function startLiveUpdates() {
  let batch = null;

  function apply() {
    const { alerts, statuses, paths } = batch;
    batch = null;
    if (alerts.length > 0) applyAlerts(alerts);
    if (statuses.size > 0) applyStatuses(statuses);
    refreshResources(paths);
  }

  const gathering = () =>
    (batch ??= { alerts: [], statuses: new Map(), paths: [], timer: setTimeout(apply, GATHER_MS) });

  const handlers = {
    ready: refreshEverything,
    status: ({ siteId, status }) => gathering().statuses.set(siteId, status),
    changed: (message) => gathering().paths.push(...pathsChanged(message)),
    push: ({ push }) => gathering().paths.push(...pathsOfPush(push)),
    alert({ alert }) {
      gathering().alerts.push(alert);
      gathering().paths.push(`/sites/${alert.siteId}/alerts`);
    },
  };

  const unsubscribe = liveMessages.subscribe((message) => handlers[message.type]?.(message));
  return () => {
    unsubscribe();
    clearTimeout(batch?.timer);
  };
}
