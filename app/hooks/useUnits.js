import { useResource } from './useResource';

const OPTIONS = { select: ({ units }) => units, staleTime: Infinity };

/** 'kW' or 'W', as the user chose. */
export const useUnits = () => useResource('/me', null, OPTIONS).data ?? 'kW';
