import { existsSync } from 'node:fs';
import { buildWebIfNeeded } from './setup.js';
import { exitWith, EXPO_CLI, fromRoot } from './shell.js';

// npm passes --global on to the install that prepares a git package, which then gets no dependencies.
if (process.env.npm_config_global === 'true' && !existsSync(fromRoot('node_modules/fastify'))) {
  exitWith({
    message:
      'npm cannot build this package during a global install. Run "npm pack <git URL>", then install that file.',
  });
}

// An install without the app's workspace, as on a gateway, has no Expo and needs no web app.
if (existsSync(EXPO_CLI)) buildWebIfNeeded();
