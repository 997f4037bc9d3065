async function serve() {
  const { readConfig } = await import('../server/config.js');
  const { startServer } = await import('../server/server.js');
  const server = await startServer(readConfig(process.env));
  console.log(`Solar Monitor is ready at ${server.url}`);

  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server.stop();
  // A mail server that hangs must not hold up the exit. Its message is still in the outbox.
  process.exit(0);
}

export function addServeCommand(program) {
  program
    .command('serve')
    .description('run the server; its settings are environment variables (docs/server.md)')
    .action(serve);
}
