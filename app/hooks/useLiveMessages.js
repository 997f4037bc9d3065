import { useEffect, useRef } from 'react';
import { liveMessages } from '../services/connection';

/** Calls the newest `handler` with each live message of this type, for all of the user's sites. */
export function useLiveMessages(type, handler) {
  const newest = useRef(handler);
  useEffect(() => {
    newest.current = handler;
  });
  useEffect(
    () => liveMessages.subscribe((message) => message.type === type && newest.current(message)),
    [type],
  );
}
