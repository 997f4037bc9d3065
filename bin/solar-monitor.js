#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { addAdminCommands } from '../cli/admin.js';
import { addGatewayCommands } from '../cli/gateway.js';
import { addServeCommand } from '../cli/serve.js';

const { description, version } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);

const program = new Command('solar-monitor').description(description).version(version);
addServeCommand(program);
addGatewayCommands(program);
addAdminCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`solar-monitor: ${error.message || error.code}`);
}
