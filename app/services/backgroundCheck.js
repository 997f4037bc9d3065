import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { api, configureApi } from '../api/client';
import { notifyOnce } from './notifier';
import { fetchOpenAlerts } from './openAlerts';
import { expireSession, session, storedSession } from './session';

const TASK = 'check-for-alerts';
const EVERY_MINUTES = 15;

const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

/** The system may run this in a process that has no screen and no running session. */
async function checkForAlerts() {
  const credentials = await storedSession.read();
  if (!credentials) return Success;
  if (session.get().state !== 'signedIn') configureApi({ ...credentials, onUnauthorized() {} });
  try {
    const [{ data: user }, alerts] = await Promise.all([api.get('/me'), fetchOpenAlerts()]);
    await notifyOnce(alerts, { user, allOpen: true });
    return Success;
  } catch ({ status }) {
    if (status === 401) await expireSession();
    return Failed;
  }
}

async function schedule({ state }) {
  // Expo Go has no background tasks, and a phone's user may switch them off.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  if (state === 'signedIn') {
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
  } else {
    await BackgroundTask.unregisterTaskAsync(TASK);
  }
}

/** Looks for missed alerts while the app is closed, as often as the system allows. */
export function setUpBackgroundCheck() {
  TaskManager.defineTask(TASK, checkForAlerts);
  // Without the task, alerts still catch up at the next resume.
  session.subscribe((current) => schedule(current).catch(() => {}));
}
