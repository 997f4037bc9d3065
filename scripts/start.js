import { setUp } from './setup.js';

setUp();
process.argv.splice(2, 0, 'serve');
await import('../bin/solar-monitor.js');
