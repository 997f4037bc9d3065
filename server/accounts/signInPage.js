import { existsSync, readdirSync, readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { WEB_BUILD_DIR } from '../http/webApp.js';
import { CODE_MINUTES } from './signIns.js';

/** The app's typeface, from its web build. Without a build the page uses the system's. */
function fontFaces() {
  const files = existsSync(WEB_BUILD_DIR) ? readdirSync(WEB_BUILD_DIR, { recursive: true }) : [];
  const faces = files.map((file) => {
    const weight = /Manrope_(400|700)[\w.]+\.ttf$/.exec(file)?.[1];
    const source = `url("/${file.replaceAll('\\', '/')}")`;
    return weight
      ? `@font-face{font-family:Manrope;font-weight:${weight};font-display:swap;src:${source}}`
      : '';
  });
  return faces.join('');
}

const STYLES = fontFaces() + readFileSync(new URL('./signInPage.css', import.meta.url), 'utf8');

const page = (title, content) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${title} · Solar Monitor</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
</head>
<body>
<main>
<p class="product">Solar Monitor</p>
<h1>${title}</h1>
${content}
</main>
</body>
</html>`;

function whereToLook(email, byMail) {
  const address = `<strong>${escapeHtml(email)}</strong>`;
  return byMail
    ? `If ${address} may use this server, a code is on its way there.`
    : `This server sends no e-mail, so the code for ${address} is printed on the server's console.`;
}

export const codePage = ({ email, digits, byMail, problem }) =>
  page(
    'Enter your code',
    `<p>${whereToLook(email, byMail)} It works once, for ${CODE_MINUTES} minutes.</p>
<form method="post">
<label for="code">${digits}-digit code</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
  ${problem ? 'aria-invalid="true" aria-describedby="problem"' : ''}>
${problem ? `<p id="problem" role="alert">${escapeHtml(problem)}</p>` : ''}
<button>Sign in</button>
</form>
<p class="note">No code? ${byMail ? 'Look in your spam folder, or ask an owner to add you to a site.' : 'Ask the person who runs this server.'}</p>`,
  );

export const endedPage = () =>
  page(
    'This sign-in has ended',
    `<p>Its code was used, ran out of time or was mistyped too often.</p>
<p>Go back to the app and ask for a new code.</p>`,
  );
