import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

const grantIn = (url) => /signed-in\?grant=([^&#]+)/.exec(url)?.[1] ?? null;

/** The way out to the server's sign-in page and back: here, the system browser and a URL scheme. */
export const signInBrowser = {
  /** Null, since a phone's user says where the server is. */
  fixedServerUrl: null,

  returnAddress: () => Linking.createURL('signed-in'),

  async createProof() {
    const verifier = `${Crypto.randomUUID()}${Crypto.randomUUID()}`;
    const { CryptoDigestAlgorithm, CryptoEncoding } = Crypto;
    const digest = await Crypto.digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return { verifier, digest };
  },

  /** Resolves to the grant, or to null if the user closed the page. */
  async open(url) {
    const result = await WebBrowser.openAuthSessionAsync(url, signInBrowser.returnAddress());
    return grantIn(result.url);
  },

  /** The system may have ended the app while its user was fetching the code. */
  takeLaunchGrant: async () => grantIn(await Linking.getInitialURL()),

  /** On Android the page can outlive `open`, and then returns as an ordinary link. */
  onLateGrant(handler) {
    const links = Linking.addEventListener('url', ({ url }) => {
      const grant = grantIn(url);
      if (grant) handler(grant);
    });
    return () => links.remove();
  },
};
