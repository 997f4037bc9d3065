import path from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { SCENARIOS, SHAPES } from '../gateway/simulator/shapes.js';

const log = { info: console.log, warn: console.error };

const urlOf =
  (...schemes) =>
  (text) => {
    if (URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1))) return text;
    throw new InvalidArgumentError(`It must start with ${schemes.join(':// or ')}://.`);
  };

function positiveNumber(text) {
  if (Number(text) > 0 && Number.isFinite(Number(text))) return Number(text);
  throw new InvalidArgumentError('It must be a number above 0.');
}

function uplinkOptions({ server, spool }) {
  const key = process.env.GATEWAY_KEY?.trim();
  if (!key || !/^[!-~]+$/.test(key)) {
    throw new Error('Set GATEWAY_KEY to the key that the app showed when the site was added.');
  }
  const spoolFolder = path.resolve(process.env.DATA_DIR || 'data', 'gateway');
  return { server, key, spoolFolder, spoolFile: spool, log };
}

async function runUntilSignal(gateway) {
  process.once('SIGTERM', gateway.stop).once('SIGINT', gateway.stop);
  await gateway.finished;
}

async function simulate(options) {
  const uplink = uplinkOptions(options);
  const { startSimulator } = await import('../gateway/simulate.js');
  const { createSimulatedSite } = await import('../gateway/simulator/site.js');
  await runUntilSignal(startSimulator({ ...uplink, site: createSimulatedSite(options) }));
}

export function addGatewayCommands(program) {
  const gateway = program
    .command('gateway')
    .description("send a site's readings to a server; the key comes from GATEWAY_KEY");

  const source = (usage, description) =>
    gateway
      .command(usage)
      .description(description)
      .requiredOption(
        '--server <url>',
        "the server's address",
        urlOf('http', 'https', 'ws', 'wss'),
      );
  const spoolOption = () =>
    new Option('--spool <file>', 'where unsent reports wait (default: in DATA_DIR/gateway)');

  source('simulate', 'run a simulated site that obeys every command')
    .addOption(
      new Option('--shape <name>', 'the kind of site')
        .choices(Object.keys(SHAPES))
        .default('hybrid'),
    )
    .addOption(
      new Option('--scenario <name>', 'what goes wrong').choices(SCENARIOS).default('normal'),
    )
    .option('--seed <number>', 'chooses the weather and the demand', positiveNumber, 1)
    .addOption(spoolOption())
    .action(simulate);
}
