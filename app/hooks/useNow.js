import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '@solar-monitor/domain/timing.js';
import { serverNow } from '../services/serverClock';

/** The server's time in ms. Re-renders the caller every `everyMs`. */
export function useNow(everyMs = SECOND_MS) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
