import { formatPhone } from '@school-family/contract';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import type { Context } from '../context.ts';
import { transact } from '../services/change.ts';
import { seoulDateTime } from '../services/export/seoul-time.ts';
import {
  listOpenReports,
  setSuspension,
  settleReport,
  unattendedClasses,
  type OpenReport,
} from '../services/moderation/operator.service.ts';
import { endSample, issueSample } from '../services/moderation/sample.service.ts';
import { findAccount } from '../services/operations/find-account.ts';
import { withServerData } from './database.ts';
import { quoted } from './terminal.ts';

const LONGEST_SAMPLE_DAYS = 60;

async function printResultOf(settings: Config, work: (ctx: Context) => Promise<string[]>): Promise<void> {
  const lines = await withServerData(settings, work);
  console.log(lines.join('\n'));
}

function describe(report: OpenReport): string[] {
  const { subject, author, reporter, post, comment } = report;
  const person = ({ id, displayName, suspendedAt }: typeof reporter): string =>
    `${quoted(displayName)}, account ${id}${suspendedAt ? ', suspended' : ''}`;
  const content = subject === 'comment' ? comment : post;
  const isDeleted = subject !== 'class' && (!content || content.deletedAt);
  const isEdited = subject === 'post' && post?.editedAt && post.editedAt > report.createdAt;
  const facts = {
    'waits for': report.forOperator ? 'you' : "the class's teachers",
    class: quoted(report.class.name),
    author: author && person(author),
    title: subject === 'post' && post?.title && quoted(post.title),
    text: content && quoted(content.body),
    'since the report': isDeleted ? 'deleted' : isEdited && 'edited, so this may not be what was reported',
    files: subject === 'post' && post?.media.map(({ id }) => id).join(', '),
    reason: report.reason,
    note: report.note && quoted(report.note),
    'reported by': person(reporter),
  };
  return [
    `Report ${report.id} on a ${subject}, ${seoulDateTime(report.createdAt)}`,
    ...Object.entries(facts).flatMap(([name, fact]) => (fact ? `  ${name}: ${fact}` : [])),
  ];
}

export function printReports(settings: Config): Promise<void> {
  return printResultOf(settings, async (ctx) => {
    const reports = await listOpenReports(ctx);
    return reports.length > 0 ? reports.flatMap(describe) : ['No report is open.'];
  });
}

export function closeReport(settings: Config, id: string, takeDown: boolean): Promise<void> {
  return printResultOf(settings, async (ctx) => {
    await settleReport(ctx, id, takeDown);
    return [takeDown ? 'Taken down, and the report is closed.' : 'The report is closed.'];
  });
}

export function suspend(settings: Config, numberOrId: string, suspended: boolean): Promise<void> {
  return printResultOf(settings, async (ctx) => {
    const { id: userId, displayName } = await findAccount(ctx, numberOrId);
    await transact(ctx, (change) => setSuspension(change, { userId, suspended }));
    return [
      `Account ${userId}, ${quoted(displayName)}, ${suspended ? 'is suspended' : 'can sign in again'}.`,
      ...(await unattendedClasses(ctx, userId)).map(
        (name) =>
          `The class ${quoted(name)} now has no teacher who can sign in, so its doses are cancelled. Tell its school.`,
      ),
    ];
  });
}

export function reviewSignIn(settings: Config, choices: { days: string; end: boolean }): Promise<void> {
  const days = Number(choices.days);
  if (!Number.isInteger(days) || days < 1 || days > LONGEST_SAMPLE_DAYS)
    throw new OperatorError(`--days takes a whole number from 1 to ${LONGEST_SAMPLE_DAYS}.`);
  return printResultOf(settings, async (ctx) => {
    if (choices.end) {
      await endSample(ctx);
      return ['There is no sample account now.'];
    }
    const { phone, code, until } = await issueSample(ctx, days);
    return [
      `Number: ${formatPhone(phone)}`,
      `Code:   ${code}`,
      'The reviewer enters the number, and then this code. No text is sent, for this or anything that they do.',
      `The account and all that it holds are deleted at ${seoulDateTime(until)}, Seoul time.`,
    ];
  });
}
