import { HttpError, invalidField } from '../http/errors.js';

const PHONE_RETURN_URL = 'solarmonitor://signed-in';

export const WEB_RETURN_PATH = '/app/signed-in';

function requestOrigin({ protocol, host }) {
  const url = `${protocol}://${host}`;
  if (!URL.canParse(url)) throw new HttpError(400, 'The Host header is not valid');
  return new URL(url).origin;
}

function isOwnWebApp(address, origins) {
  if (!URL.canParse(address)) return false;
  const { protocol, host, origin } = new URL(address);
  return (
    /^https?:$/.test(protocol) &&
    address === origin + WEB_RETURN_PATH &&
    // A proxy that ends TLS may not say so, which is why only the hosts are compared.
    origins.some((own) => new URL(own).host === host)
  );
}

/**
 * Where a sign-in returns to, and the origin at which its caller can open the page. The web app's
 * address is kept as a bare path: the caller writes the Host header, so a host taken from it must
 * never decide where a grant goes.
 */
export function resolveReturnAddress(request, { publicUrl, appReturnUrls }) {
  const { returnTo, codeChallenge } = request.body;
  const origins = [publicUrl, requestOrigin(request)].filter(Boolean);
  if (returnTo === undefined) return { returnTo: WEB_RETURN_PATH, pageOrigin: origins[0] };
  if (isOwnWebApp(returnTo, origins)) {
    return { returnTo: WEB_RETURN_PATH, pageOrigin: new URL(returnTo).origin };
  }
  if (![PHONE_RETURN_URL, ...appReturnUrls].includes(returnTo)) {
    throw invalidField('returnTo', 'This server does not allow that return address');
  }
  // Any app on a phone can claim a URL scheme, and only PKCE makes the grant useless to it.
  if (!codeChallenge) {
    throw invalidField('codeChallenge', 'A code challenge is required for that return address');
  }
  return { returnTo, pageOrigin: origins[0] };
}

export const withGrant = (address, grant) =>
  `${address}${address.includes('?') ? '&' : '?'}grant=${grant}`;
