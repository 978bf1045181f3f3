// What is moved back when the clock is. Records of when something happened stay, since the step may be the mistake.
import { float } from '../../db/columns.ts';
import { sql, type Statement } from '../../db/sql.ts';

type Rewind = Statement<{ ms: number }, unknown>;

/** `until` names the columns at which a wait ends, and `since` those from which one is counted. */
function rewind(table: string, { until = [], since = [] }: { until?: string[]; since?: string[] }): Rewind {
  return sql({
    takes: { ms: float },
    text: ($) => {
      const columns = [...until, ...since];
      const moves = columns.map((column) => {
        const earlier = `"${column}" - ${$.ms} * interval '1 ms'`;
        const moved = until.includes(column) ? `greatest(${earlier}, now())` : `least(${earlier}, now())`;
        return `"${column}" = CASE WHEN "${column}" > now() THEN ${moved} ELSE "${column}" END`;
      });
      return `UPDATE ${table} SET ${moves.join(', ')} WHERE greatest("${columns.join('", "')}") > now()`;
    },
  });
}

export const rewinds: Rewind[] = [
  // pg-boss has no call for any of this.
  rewind('pgboss.version', { since: ['cron_on', 'maintained_on'] }),
  rewind('pgboss.job', { until: ['start_after'], since: ['created_on', 'started_on', 'completed_on'] }),
  rewind('pgboss.archive', { since: ['archived_on'] }),
  // It starts a schedule once for each minute of the clock, and those minutes are about to come again.
  sql({ text: () => 'UPDATE pgboss.job SET singleton_on = NULL WHERE singleton_on IS NOT NULL' }),
  rewind('operations.installation', { since: ['backedUpAt'] }),

  sql({
    takes: { ms: float },
    text: ($) => `UPDATE "RateLimit" SET expire = expire - ${$.ms}::bigint`,
  }),
  rewind('"SignInCode"', { until: ['expiresAt', 'lockedUntil', 'forgetAt'] }),
  rewind('"AskedCode"', { until: ['expiresAt'] }),
  rewind('"SignInChallenge"', { until: ['expiresAt'] }),
  rewind('"Invitation"', { until: ['lockedUntil'] }),
  rewind('"InvitationText"', { until: ['textDueAt'], since: ['queuedAt'] }),
  rewind('"Notification"', { until: ['textDueAt'] }),
  rewind('"User"', { since: ['lastFollowUpAt'] }),
  rewind('"Post"', { since: ['remindedAt'] }),
];
