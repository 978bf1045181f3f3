-- The key of an existing row is derived, so that it comes out the same when an older backup is restored.
ALTER TABLE "Post" ADD COLUMN "journalKey" TEXT;
UPDATE "Post" p SET "journalKey" = md5(concat(u."journalKey", p.id, p.title, p.body))
FROM "User" u WHERE u.id = p."authorId";
ALTER TABLE "Post"
  ALTER COLUMN "journalKey" SET NOT NULL,
  ALTER COLUMN "journalKey" SET DEFAULT (gen_random_uuid())::text;

ALTER TABLE "Class" ADD COLUMN "journalKey" TEXT NOT NULL DEFAULT (gen_random_uuid())::text;
UPDATE "Class" SET "journalKey" = md5(concat(id, extract(epoch FROM "createdAt"), name));

ALTER TABLE "Child" ADD COLUMN "journalKey" TEXT NOT NULL DEFAULT (gen_random_uuid())::text;
UPDATE "Child" SET "journalKey" = md5(concat(id, extract(epoch FROM "createdAt"), "homeName"));

-- The rest is the operating tools' own bookkeeping. Prisma does not describe it, and backups leave it out.

-- One row. Release 0.1.0 made this table when it first served.
CREATE TABLE IF NOT EXISTS operations.installation (fingerprint text, restoring boolean);
ALTER TABLE operations.installation
  ADD COLUMN "backedUpAt" timestamptz,
  ADD COLUMN "backupFailed" boolean NOT NULL DEFAULT false;

-- Numbers the journalled changes and the backups, so that their order does not depend on a clock.
CREATE SEQUENCE operations.journal_sequence;

-- The folders, beside the backups, that hold a copy of the journal.
CREATE TABLE operations.journal_copy (
  folder text PRIMARY KEY,
  -- The journal's sequence number when a backup last went there.
  sequence bigint NOT NULL,
  -- How many changes could not be written there, and are still to be copied.
  missed integer NOT NULL DEFAULT 0
);

-- One row, by which a step of the clock is noticed.
CREATE TABLE operations.clock (
  -- What the clock showed when a server last looked.
  "seenAt" timestamptz NOT NULL,
  -- The latest time that it has shown, apart from a leap ahead that is still in doubt.
  "believedAt" timestamptz NOT NULL,
  -- What it showed just after that leap.
  "leaptAt" timestamptz
);
INSERT INTO operations.clock VALUES (now(), now());
