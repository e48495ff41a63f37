#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { exitWith } from '../run-server.js';

const { version, description } = createRequire(import.meta.url)('../../package.json');

/** A command loads only what it needs, so `serve` never touches `dev/`. */
const from =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);

const throughFeed = (command) =>
  command.option('--url <address>', 'the running server (default: this machine, on PORT)');

program
  .name('aliquot')
  .description(description)
  .version(version)
  .addHelpText('after', '\nSettings are environment variables. "aliquot settings" lists them.');

program
  .command('serve')
  .description('run the production server')
  .action(from('./serve.js', 'serve'));

program
  .command('sandbox')
  .description('run the server and the web app with simulated prices and stand-ins')
  .action(() => import('../../dev/start.js'));

program
  .command('settings')
  .description('list every setting and what it takes')
  .action(from('./serve.js', 'listSettings'));

program
  .command('migrate')
  .description('bring the database up to this release')
  .action(from('./database.js', 'migrateNow'));

const operator = program.command('operator').description('manage who may use the back office');
operator
  .command('add <email>')
  .description("add an operator or reset one's password, and print the new password")
  .action(from('./database.js', 'addOperatorNow'));
operator
  .command('remove <email>')
  .description("end an operator's access")
  .action(from('./database.js', 'removeOperatorNow'));

const importing = program
  .command('import')
  .description("send a file to a running server's feed, with FEED_TOKEN");
throughFeed(importing.command('prices <file>'))
  .description('daily prices, as exported by Yahoo, yfinance, Stooq, Nasdaq or Investing.com')
  .option('--symbol <symbol>', 'the instrument, for a file that has no ticker column')
  .action(from('./import.js', 'importPrices'));
throughFeed(importing.command('instruments <file>'))
  .description('a table of instruments')
  .action(from('./import.js', 'importInstruments'));

program
  .command('backup <file>')
  .description('copy the whole database to a new file, also while it is in use')
  .action(from('./backup.js', 'backUp'));

program
  .command('restore <file>')
  .description('fill an empty database from a backup')
  .action(from('./backup.js', 'restore'));

program
  .command('audit')
  .description("check that every account's cash, holds, positions and fees add up")
  .action(from('./database.js', 'auditNow'));

await program.parseAsync().catch(exitWith);
