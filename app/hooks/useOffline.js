import { connection } from '../services/connection';
import { useStore } from './useStore';

/** True while the app cannot hear the server. Every control is disabled then. */
export const useOffline = () => useStore(connection, ({ state }) => state === 'offline');
