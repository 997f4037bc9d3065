import { createHash, randomBytes } from 'node:crypto';

/** A random token. Only its hash is ever stored. */
export const newSecret = (prefix) => `${prefix}_${randomBytes(32).toString('base64url')}`;

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

export const bearerToken = (headers) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
