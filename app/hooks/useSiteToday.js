import { localDate } from '@solar-monitor/domain/localTime.js';
import { SECOND_MS } from '@solar-monitor/domain/timing.js';
import { useSyncExternalStore } from 'react';

import { serverNow } from '../services/serverClock';

function everySecond(look) {
  const timer = setInterval(look, SECOND_MS);
  return () => clearInterval(timer);
}

/** The date at the site, as YYYY-MM-DD. Re-renders the caller only at the site's midnight. */
export const useSiteToday = ({ timezone }) =>
  useSyncExternalStore(everySecond, () => localDate(serverNow(), timezone));
