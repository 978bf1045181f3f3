// A restore undoes whatever the journal does not repeat. So a route that deletes a row or overwrites a value must
// journal that, unless the table or column is listed here.
import { expect, it, vi } from 'vitest';
import { allRules } from '../access/all-rules.ts';
import { actors, setScene } from '../access/scene.ts';
import { useWorld } from '../support/world.ts';

const mayBeUndone = [
  // A restore ends every sign-in.
  ...['Session', 'RefreshToken', 'DeviceToken', 'SignInCode', 'AskedCode', 'SignInChallenge', 'Download'],
  // Counters, and marks of what someone has seen.
  ...['RateLimit', 'Notification', 'User.lastSeenAt', 'Membership.seenAt', 'Post.remindedAt'],
  // Marks of something added, which a restore loses: a pin, an upload's progress and use, a resent text, a join.
  'Post.pinnedAt',
  ...['state', 'use', 'width', 'height', 'hasThumb', 'mimeType', 'sizeBytes'].map((name) => `Media.${name}`),
  ...['textId', 'expiresAt', 'joinedAt', 'joinedBy', 'misses', 'firstMiss'].map(
    (name) => `Invitation.${name}`,
  ),
];

const joining = ['Invitation.state', 'Child.homeName'];
/** The same, for one route only. */
const mayBeUndoneFor: Record<string, string[]> = {
  joinInvitation: joining,
  acceptMissedAnswer: joining,
  // Nobody sees an upload that was never used, and the sweep removes it again.
  discardUpload: ['Media'],
};

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });

/** Every row, by its table and primary key. */
async function allRows() {
  const { rows: tables } = await world.ctx.pool.query(`
    SELECT conrelid::regclass::text AS name, substring(pg_get_constraintdef(oid) FROM '[(].*') AS key
    FROM pg_constraint WHERE contype = 'p' AND connamespace = 'public'::regnamespace`);
  const selects = tables.map(
    ({ name, key }) =>
      `SELECT btrim('${name}', '"') AS table, ROW${key}::text AS key, to_jsonb(t) AS row FROM ${name} t`,
  );
  const { rows } = await world.ctx.pool.query(selects.join(' UNION ALL '));
  return new Map(rows.map((each) => [each.table + each.key, each]));
}

/** Names the tables from which `work` deletes, and the columns that it overwrites. */
async function overwrittenBy(work: () => Promise<unknown>) {
  const before = await allRows();
  await work();
  const after = await allRows();
  return [...before].flatMap(([key, { table, row }]) => {
    const now = after.get(key)?.row;
    if (!now) return [table];
    const changed = Object.keys(row).filter(
      (name) => JSON.stringify(row[name]) !== JSON.stringify(now[name]),
    );
    return changed.map((column) => `${table}.${column}`);
  });
}

const writes = allRules.filter(
  ({ endpoint, rule }) => endpoint.method !== 'get' && rule.expect.some((status) => status < 300),
);

it.each(writes)('$name journals what a restore must not undo', async ({ name: route, endpoint, rule }) => {
  const scene = await setScene(world);
  const caller = scene[actors[rule.expect.findIndex((status) => status < 300)]!];
  const request = await rule.request?.(scene, caller);
  const append = vi.spyOn(world.ctx.journal, 'append').mockClear();
  const overwritten = await overwrittenBy(async () =>
    expect((await caller.attempt(endpoint, request)).status).toBeLessThan(300),
  );
  const excused = [...mayBeUndone, ...(mayBeUndoneFor[route] ?? [])];
  const mustStay = overwritten.filter(
    (name) => !excused.includes(name) && !excused.includes(name.split('.')[0]),
  );
  expect(append.mock.calls.length > 0 ? [] : [...new Set(mustStay)]).toEqual([]);
});
