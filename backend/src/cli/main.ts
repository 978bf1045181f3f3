#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { packageRoot } from '../config/paths.ts';
import type { RestoreChoices } from '../services/operations/backup/restore.service.ts';
import { addModerationCommands } from './moderation-commands.ts';

const manifest = readFileSync(path.join(packageRoot, 'package.json'), 'utf8');
const { version, description } = JSON.parse(manifest) as { version: string; description: string };

// Commands are loaded when they are called, so that --help answers at once.
async function settings(): Promise<Config> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return (await import('../config/config.ts')).loadConfig(process.env);
}

const program = new Command('school-family')
  .description(description)
  .version(version)
  .addHelpText(
    'after',
    '\nSettings such as PORT, DATA_DIR, DATABASE_URL, PUBLIC_URL and SMS_URL come from the environment and from' +
      `\n.env in the working folder. See ${path.join(packageRoot, 'docs/operating.md')}`,
  );

program
  .command('serve')
  .description('serve the API, /ws and the web app until Ctrl-C or SIGTERM')
  .action(async () => (await import('./serve.ts')).serve(await settings()));

program
  .command('backup')
  .description('write a backup, encrypted with BACKUP_PASSPHRASE, and remove those over 28 days old')
  .argument('<dir>', 'the folder that holds the backups')
  .action(async (dir: string) => (await import('./maintenance.ts')).backup(await settings(), dir));

program
  .command('restore')
  .description('verify a backup, restore it, and repeat the deletions made since; stop the servers first')
  .argument('<dir>', 'a backup, or the folder that holds them for the newest')
  .option('--replace', 'discard the data that is there now', false)
  .option('--without-journal', 'go on though the journal is lost, which undoes the deletions since', false)
  .option(
    '--skip-unknown',
    'go on though a newer release journalled changes that this one cannot repeat',
    false,
  )
  .action(async (dir: string, choices: RestoreChoices) =>
    (await import('./maintenance.ts')).restore(await settings(), dir, choices),
  );

program
  .command('restore-secret')
  .description('put a lost DATA_DIR/secret back from a backup, and change nothing else')
  .argument('<dir>', 'a backup, or the folder that holds them')
  .action(async (dir: string) => (await import('./maintenance.ts')).restoreSecret(await settings(), dir));

program
  .command('scrub')
  .description("clear deleted data out of the embedded database's files")
  .action(async () => (await import('./maintenance.ts')).scrub(await settings()));

program
  .command('erase')
  .description('delete the account of someone who cannot sign in; without --yes, only show what would go')
  .argument('<account>', 'its mobile number or its id')
  .option('--yes', 'really erase it', false)
  .action(async (account: string, { yes }: { yes: boolean }) =>
    (await import('./erase.ts')).erase(await settings(), account, yes),
  );

addModerationCommands(program, settings);

program
  .command('test-text')
  .description("send one text, and show the gateway's answer")
  .argument('<number>', 'a mobile number, such as 010-1234-5678')
  .action(async (number: string) => (await import('./test-text.ts')).testText(await settings(), number));

program
  .command('usage')
  .description('print the texts sent, by month, kind and class')
  .action(async () => (await import('./usage.ts')).usage(await settings()));

try {
  await program.parseAsync();
  // A job that is still running must not keep the process alive. The next server to start repeats it.
  process.exit(0);
} catch (error) {
  const isForOperator = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isForOperator ? error.message : error);
  process.exit(1);
}
