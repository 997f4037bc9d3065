import pino from 'pino';
import { prettyFactory } from 'pino-pretty';

const prettify = prettyFactory({ translateTime: 'SYS:yyyy-mm-dd HH:MM:ss' });

// A log file on a full disk may lose lines, but must not end the server.
process.stdout.on('error', () => {});

export const createLog = (level) =>
  pino({ level, base: null }, { write: (line) => process.stdout.write(prettify(line)) });
