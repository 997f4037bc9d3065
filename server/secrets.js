import { hash, randomBytes } from 'node:crypto';

/** A random token. Only its hash is ever stored. */
export const newSecret = (prefix) => `${prefix}_${randomBytes(32).toString('base64url')}`;

export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

export const bearerToken = (headers) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

export const gatewayKeyHash = (headers) => hashSecret(bearerToken(headers) ?? '');
