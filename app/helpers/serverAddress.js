import { requiredText } from '@solar-monitor/domain/schemas/fields.js';

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[a-z\d][\w.-]*)(:\d{1,5})?(?:\/\S*)?$/i;

// An IP address, a name with no dots, or a name that only a home network knows.
const LOCAL_HOST = /^(\[.*|[\d.]+|[^.]+|.*\.(local|lan|home|internal|home\.arpa))$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The origin meant by a typed or pasted address, or null. With no scheme, only a LAN gets HTTP. */
export function serverOrigin(typed) {
  const match = ADDRESS.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const [, scheme, host, port = ''] = match;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port}`;
}

/** Whether an origin leads to the server only on the server's own computer. */
export const isLoopback = (origin) => LOOPBACK_HOST.test(ADDRESS.exec(origin)?.[2]);

export const serverAddressField = requiredText('Server address', 300)
  .transform((typed) => serverOrigin(typed) ?? typed)
  .test(
    'address',
    'Enter an address such as solar.example.com or 192.168.1.20:8080',
    (address) => !address || serverOrigin(address) !== null,
  );
