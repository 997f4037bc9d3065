import { useCallback } from 'react';
import { useQuery } from '@tanstack/react-query';
import { openAlertsQuery } from '../services/openAlerts';

const NONE = [];

/** The alerts that have not cleared, newest first, of one site or of all. Empty until loaded. */
export function useOpenAlerts(siteId) {
  const select = useCallback(
    (alerts) => (siteId ? alerts.filter((alert) => alert.siteId === siteId) : alerts),
    [siteId],
  );
  return useQuery({ ...openAlertsQuery, select }).data ?? NONE;
}
