import { useQuery } from '@tanstack/react-query';

import { fileQuery } from '../services/files';

/** A resource whose data is the address of this device's copy of a file. */
export const useStoredFile = (file) => useQuery(fileQuery(file));
