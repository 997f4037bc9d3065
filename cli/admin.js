// Loaded on use, so that a gateway never needs the server's native modules.
const run =
  (module, name) =>
  async (...args) => {
    const commands = await import(`./admin/${module}.js`);
    await commands[name](...args);
  };

export function addAdminCommands(program) {
  const admin = program
    .command('admin')
    .description("chores on the server's database; most work beside a running server");

  admin
    .command('token')
    .description('print a session token for an account, creating the account if it is new')
    .requiredOption('--email <address>', 'the account')
    .action(run('signIn', 'printToken'));

  admin
    .command('link')
    .description('print a one-time link that signs an account in to the web app')
    .requiredOption('--email <address>', 'the account, which is created if it is new')
    .option('--server <url>', "the server's address (default: PUBLIC_URL, or HOST and PORT)")
    .action(run('signIn', 'printLink'));

  admin
    .command('feedback')
    .description('list feedback threads, read one, or reply as support')
    .option('--email <address>', "show this account's thread")
    .option('--reply <text>', 'add a reply from support to that thread')
    .option('--screenshots <folder>', "save that thread's screenshots here")
    .action(run('feedback', 'handleFeedback'));

  admin
    .command('backup')
    .description('copy the whole database, documents included, to one file')
    .argument('[file]', 'a new file such as copy.db, or a folder (default: DATA_DIR/backups)')
    .action(run('backup', 'backUp'));

  admin
    .command('move-to-postgres')
    .description('copy DATA_DIR into the empty database at DATABASE_URL; stop the server first')
    .action(run('move', 'moveToPostgres'));
}
