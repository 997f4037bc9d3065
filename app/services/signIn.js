import { api, configureApi } from '../api/client';
import { beginSession, resumeSession, session } from './session';
import { signInBrowser } from './signInBrowser';
import { storedValue } from './storage';

const storedAttempt = storedValue('sign-in');
const storedServerUrl = storedValue('server');

const base64url = (base64) => base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

// The same grant can come back both from the browser and as a link.
let lastGrant = null;

/** The address to offer on the sign-in screen: the one last used, else the build's default. */
export const suggestedServerUrl = async () =>
  signInBrowser.fixedServerUrl ??
  (await storedServerUrl.read()) ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  '';

/** Gives `{ serverUrl, token }`, or null for a grant that this app did not ask for. */
async function redeem(grant) {
  if (grant === lastGrant) return null;
  lastGrant = grant;
  const attempt = await storedAttempt.read();
  const serverUrl = signInBrowser.fixedServerUrl ?? attempt?.serverUrl;
  if (!serverUrl) return null;
  const body = { grant, codeVerifier: attempt?.verifier };
  const { data } = await api.post('/auth/token', body, { baseURL: serverUrl });
  await storedAttempt.remove();
  return { serverUrl, token: data.token };
}

async function finishSignIn(grant) {
  const credentials = await redeem(grant);
  if (credentials) await beginSession(credentials);
}

const showFailure = ({ message }) => session.set({ state: 'signedOut', notice: message });

/** Opens the server's sign-in page, and starts the session if the user comes back with a grant. */
export async function signIn({ email, serverUrl }) {
  configureApi({ serverUrl });
  const proof = await signInBrowser.createProof();
  const { data } = await api.post('/auth/start', {
    email,
    returnTo: signInBrowser.returnAddress(),
    codeChallenge: proof ? base64url(proof.digest) : undefined,
  });
  if (!/^https?:\/\//.test(data?.url)) throw new Error('That is not a Solar Monitor server.');
  await storedServerUrl.write(serverUrl);
  await storedAttempt.write({ serverUrl, verifier: proof?.verifier });
  const grant = await signInBrowser.open(data.url);
  if (grant) await finishSignIn(grant);
}

async function openFirstSession() {
  let failure = null;
  const grant = await signInBrowser.takeLaunchGrant();
  if (grant) await finishSignIn(grant).catch((error) => (failure = error));
  // A link that no longer works takes nothing from someone who is already signed in.
  if (session.get().state === 'loading') await resumeSession();
  if (session.get().state !== 'signedOut') return;
  signInBrowser.keepAddress?.();
  if (failure) showFailure(failure);
}

/** Finishes a sign-in that the app was opened by, or else resumes the stored session. */
export function startUp() {
  openFirstSession();
  const subscriptions = [
    // Only a session that ended by itself has a notice. Whoever signs out has left for good.
    session.subscribe(({ notice }) => notice && signInBrowser.keepAddress?.()),
    signInBrowser.onLateGrant?.((grant) => {
      if (session.get().state === 'signedOut') finishSignIn(grant).catch(showFailure);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}
