import { buildWebIfNeeded } from './setup.js';

buildWebIfNeeded();
