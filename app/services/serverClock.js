// Ages are measured on the server's clock, since the phone's may be wrong.
let aheadMs = 0;

export const serverNow = () => Date.now() + aheadMs;

export function setServerTime(time) {
  aheadMs = new Date(time).getTime() - Date.now();
}

/** The server's clock is past anything it has stamped. This corrects a phone clock set back. */
export function noteServerStamp(stampMs) {
  aheadMs = Math.max(aheadMs, stampMs - Date.now());
}
