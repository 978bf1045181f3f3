import type { Command } from 'commander';
import type { Config } from '../config/config.ts';

export function addModerationCommands(program: Command, settings: () => Promise<Config>): void {
  program
    .command('reports')
    .description('list the open reports on posts, comments and classes')
    .action(async () => (await import('./moderation.ts')).printReports(await settings()));

  program
    .command('close-report')
    .description('take a report off the list')
    .argument('<report>', 'its id, as `reports` prints it')
    .option('--take-down', 'also delete the post or comment, or archive the class', false)
    .action(async (id: string, { takeDown }: { takeDown: boolean }) =>
      (await import('./moderation.ts')).closeReport(await settings(), id, takeDown),
    );

  program
    .command('suspend')
    .description('sign an account out everywhere, and keep it from signing in')
    .argument('<account>', 'its mobile number or its id')
    .option('--lift', 'let it sign in again', false)
    .action(async (account: string, { lift }: { lift: boolean }) =>
      (await import('./moderation.ts')).suspend(await settings(), account, !lift),
    );

  program
    .command('review-sign-in')
    .description("make a sample account and class for a store's reviewer, in place of any earlier one")
    .option('--days <number>', 'how long until they are deleted', '14')
    .option('--end', 'only delete the earlier one', false)
    .action(async (choices: { days: string; end: boolean }) =>
      (await import('./moderation.ts')).reviewSignIn(await settings(), choices),
    );
}
