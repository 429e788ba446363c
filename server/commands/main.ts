#!/usr/bin/env node
import { Command } from 'commander';

import { agentCommand } from '../../bin-agent/command';
import { version } from '../../package.json';
import { addImportCommands } from './importCommands';
import { tell } from './terminal';

// Each command loads its code when it runs, so that a small one starts quickly.
const program = new Command('recycling-rewards')
  .description('Household Recycling Rewards: the server, the city’s tools and the bin agent.')
  .version(version);

program
  .command('serve')
  .description('run the service')
  .action(async () => (await import('./serve')).serve());

program
  .command('doctor')
  .description('check the database, mail, backups and disk, and say what to do about a failure')
  .action(async () => (await import('./doctor')).doctor());

const bins = program.command('bins').description('manage bins');
bins
  .command('key')
  .description('make a new key for a bin, end its old one, and print it')
  .argument('<bin-id>')
  .action(async (binId: string) => (await import('./binKey')).printNewBinKey(binId));
bins
  .command('keys')
  .description('make a key for every bin that has none, or for those named, and print them as CSV')
  .argument('[bin-ids...]')
  .action(async (binIds: string[]) => (await import('./binKey')).printNewBinKeys(binIds));

const operators = program.command('operators').description('manage who may sign in to the web admin');
operators
  .command('add')
  .description('let an address sign in to the web admin')
  .argument('<email>')
  .action(async (email: string) => (await import('./operators')).addOperator(email));
operators
  .command('remove')
  .description('take that right away, and end the address’s sign-ins')
  .argument('<email>')
  .action(async (email: string) => (await import('./operators')).removeOperator(email));
operators
  .command('list')
  .description('print the operators’ addresses')
  .action(async () => (await import('./operators')).listOperators());

program.addCommand(agentCommand);

program
  .command('audit')
  .description("check the ledger's invariants, and exit with 0 only if all hold")
  .action(async () => (await import('./audit')).audit());

addImportCommands(program);

program
  .command('backup')
  .description('write a consistent copy of the SQLite database, also while it is served')
  .argument('<file>')
  .action(async (file: string) => (await import('./backup')).backup(file));

program
  .command('restore')
  .description('put a backup in the place of the SQLite database, with the server stopped')
  .argument('<file>')
  .option('--force', 'set an existing database aside')
  .action(async (file: string, options: { force?: boolean }) => (await import('./backup')).restore(file, options));

try {
  await program.parseAsync();
} catch (error) {
  tell((error as Error).message);
  process.exitCode = 1;
}
