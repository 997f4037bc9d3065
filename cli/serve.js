/** Starts a server with these environment variables, or throws what its operator should do. */
export async function startServerFrom(env) {
  const { readConfig } = await import('../server/config.js');
  const { startServer } = await import('../server/server.js');
  return startServer(readConfig(env)).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${error.port} is in use. Stop what is using it, or set PORT to another.`);
  });
}

async function serve() {
  const server = await startServerFrom(process.env);

  // The handlers come first, since a supervisor may signal as soon as it reads the line.
  await new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    console.log(`Solar Monitor is ready at ${server.url}`);
  });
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
