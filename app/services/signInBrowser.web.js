const RETURN_PATH = '/app/signed-in';
const SIGN_IN_PATH = '/app/sign-in';
const KEPT_ADDRESS = 'solar-monitor.address';

/** A browser that blocks storage throws at the very mention of it. */
function inTabStorage(act) {
  try {
    return act(sessionStorage);
  } catch {
    return null;
  }
}

const base64 = (bytes) => btoa(String.fromCharCode(...new Uint8Array(bytes)));

/** On the web the tab itself goes to the sign-in page and back, so no popup can be blocked. */
export const signInBrowser = {
  fixedServerUrl: location.origin,

  returnAddress: () => location.origin + RETURN_PATH,

  /**
   * Null over plain HTTP, where browsers withhold their hash functions. The server accepts that
   * from its own web app, to which alone such a grant can return.
   */
  async createProof() {
    if (!window.isSecureContext) return null;
    const verifier = `${crypto.randomUUID()}${crypto.randomUUID()}`;
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier));
    return { verifier, digest: base64(digest) };
  },

  async open(url) {
    location.assign(url);
    return null;
  },

  async takeLaunchGrant() {
    if (location.pathname !== RETURN_PATH) return null;
    const grant = new URLSearchParams(location.search).get('grant');
    const address = inTabStorage((storage) => storage.getItem(KEPT_ADDRESS));
    inTabStorage((storage) => storage.removeItem(KEPT_ADDRESS));
    history.replaceState(null, '', address ?? '/app');
    return grant;
  },

  /** Notes the address on show, as the one to come back to after signing in. */
  keepAddress() {
    const { pathname, search } = location;
    if (pathname === SIGN_IN_PATH) return;
    inTabStorage((storage) => storage.setItem(KEPT_ADDRESS, pathname + search));
  },
};
