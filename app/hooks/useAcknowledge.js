import { api } from '../api/client';
import { applyAlerts } from '../services/openAlerts';
import { useAction } from './useAction';

/** The action that acknowledges an alert, and shows the result wherever that alert appears. */
export const useAcknowledge = (alertId) =>
  useAction(async () => applyAlerts([(await api.post(`/alerts/${alertId}/ack`)).data]));
