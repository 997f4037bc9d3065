import { createStore } from '../helpers/store';
import { pushChannel } from './pushChannel';

/** granted, denied, undetermined or unsupported; null until first read. */
export const pushPermission = createStore(null);

export async function readPushPermission() {
  pushPermission.set(await pushChannel.permissionState());
  return pushPermission.get();
}

export async function requestPushPermission() {
  await pushChannel.register();
  return readPushPermission();
}
