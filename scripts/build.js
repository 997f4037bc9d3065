import { existsSync } from 'node:fs';
import { buildWebIfNeeded } from './setup.js';
import { EXPO_CLI } from './shell.js';

// An install without the app's workspace, as on a gateway, has no Expo and needs no web app.
if (existsSync(EXPO_CLI)) buildWebIfNeeded();
