import { QueryObserver } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { SECOND_MS } from '@solar-monitor/domain/timing.js';
import { connection, liveMessages, resumes } from './connection';
import { isInBurst, notifyOnce } from './notifier';
import { openAlertsQuery } from './openAlerts';
import { pushPermission, requestPushPermission } from './pushPermission';
import { queryClient, refreshResources, resourceQuery } from './resources';

const GATHER_MS = 200;
const GATHER_IN_BURST_MS = 3 * SECOND_MS;
const TOGGLES_WAIT_MS = SECOND_MS;

const meQuery = resourceQuery('/me');

/** The toggles may have changed on another device, but a slow answer must not hold an alert up. */
async function currentUser() {
  let timer;
  const tooSlow = new Promise((resolve) => (timer = setTimeout(resolve, TOGGLES_WAIT_MS)));
  await Promise.race([queryClient.prefetchQuery(meQuery), tooSlow]);
  clearTimeout(timer);
  return queryClient.getQueryData(meQuery.queryKey);
}

const timersArePaused = () => Platform.OS === 'android' && AppState.currentState !== 'active';

/** Notifies for alerts from the socket, and for those missed while away, whatever screen is open. */
export function startAlertDelivery() {
  const gathered = new Map();
  let gatherTimer = null;
  let running = true;

  async function deliver(alerts, allOpen) {
    if (!alerts.some(({ state }) => state === 'active')) return;
    const user = await currentUser();
    if (running) notifyOnce(alerts, { user, allOpen });
  }

  function deliverGathered() {
    clearTimeout(gatherTimer);
    gatherTimer = null;
    deliver([...gathered.values()]);
    gathered.clear();
  }

  function onMessage({ type, event, alert }) {
    if (type !== 'alert' || event === 'updated') return;
    // An acknowledgement takes the place of a raise that is still waiting.
    gathered.set(alert.id, alert);
    if (timersArePaused()) deliverGathered();
    else gatherTimer ??= setTimeout(deliverGathered, isInBurst() ? GATHER_IN_BURST_MS : GATHER_MS);
  }

  // Only a list fresh from the server counts. A cached one may hold alerts long since cleared.
  function onCacheEvent({ query, action }) {
    const wasFetched = action?.type === 'success' && !action.manual;
    if (wasFetched && query.queryKey[0] === '/alerts' && query.queryKey.length === 1) {
      deliver(query.state.data, true);
    }
  }

  const catchUp = () =>
    connection.get().state === 'live' && refreshResources(openAlertsQuery.queryKey);

  const subscriptions = [
    liveMessages.subscribe(onMessage),
    queryClient.getQueryCache().subscribe(onCacheEvent),
    // While it is observed, the list is fetched again at every reconnect.
    new QueryObserver(queryClient, openAlertsQuery).subscribe(() => {}),
    resumes.subscribe(catchUp),
    pushPermission.subscribe((state) => state === 'granted' && catchUp()),
  ];
  // Browsers take the question only after a tap, so there Sites offers a button.
  if (Platform.OS !== 'web') requestPushPermission();

  return () => {
    running = false;
    clearTimeout(gatherTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
