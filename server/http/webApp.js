import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const NO_BUILD = 'The Solar Monitor API is running. This installation has no web app.\n';

export const WEB_BUILD_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Serves the app's web build at `/`, and at `/app/...`, where its screens have their addresses. */
export async function webAppRoutes(app, { webDir }) {
  if (!existsSync(`${webDir}/index.html`)) {
    app.get('/', () => NO_BUILD);
    return;
  }
  await app.register(fastifyStatic, {
    root: webDir,
    wildcard: false,
    index: false,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    setHeaders(response, file) {
      const hasContentHash = /[0-9a-f]{32}/.test(file.slice(webDir.length));
      response.setHeader(
        'cache-control',
        hasContentHash ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const url of ['/', '/app', '/app/*']) {
    app.get(url, (_request, reply) => reply.sendFile('index.html'));
  }
}
