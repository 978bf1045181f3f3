CREATE TYPE "CancelReason" AS ENUM ('sender_left', 'data_deleted', 'no_teacher');

ALTER TABLE "Request"
  ALTER COLUMN "childId" DROP NOT NULL,
  ALTER COLUMN "parentId" DROP NOT NULL,
  ADD COLUMN "dueAt" TIMESTAMPTZ(3),
  ADD COLUMN "draftId" TEXT,
  ADD COLUMN "draftRevision" INTEGER NOT NULL DEFAULT 0,
  ADD COLUMN "reply" TEXT,
  ADD COLUMN "cancelReason" "CancelReason",
  ADD COLUMN "awaitsConfirmation" BOOLEAN NOT NULL DEFAULT false,
  ADD COLUMN "confirmedBy" UUID,
  ADD COLUMN "confirmedAt" TIMESTAMPTZ(3),
  ADD CONSTRAINT "Request_confirmedBy_fkey" FOREIGN KEY ("confirmedBy") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

UPDATE "Request" SET "dueAt" = (date || ' ' || times[1] || '+09')::timestamptz WHERE type = 'medication';
UPDATE "Request" SET "awaitsConfirmation" = true
WHERE type = 'medication' AND state = 'acknowledged' AND "withdrawnAt" IS NOT NULL
  AND date >= to_char(now() AT TIME ZONE 'Asia/Seoul', 'YYYY-MM-DD');

DROP INDEX "Request_classId_state_createdAt_idx";
DROP INDEX "Request_rank_by_hand";
CREATE INDEX "Request_classId_createdAt_id_idx" ON "Request"("classId", "createdAt", "id");
CREATE INDEX "Request_childId_date_idx" ON "Request"("childId", "date");
CREATE INDEX "Request_confirmedBy_idx" ON "Request"("confirmedBy");

-- The few requests that a teacher has yet to deal with. `needsTeacher` repeats this condition.
CREATE INDEX "Request_needs_teacher_by_hand" ON "Request"("classId")
WHERE "awaitsConfirmation"
  OR ("withdrawnAt" IS NULL AND (state = 'sent' OR (state = 'acknowledged' AND type = 'medication')));

CREATE TABLE "DownloadNotice" (
  "postId" UUID NOT NULL,
  CONSTRAINT "DownloadNotice_pkey" PRIMARY KEY ("postId"),
  CONSTRAINT "DownloadNotice_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Post"("id") ON DELETE CASCADE ON UPDATE CASCADE
);

CREATE TYPE "DownloadState" AS ENUM ('waiting', 'sending', 'sent', 'cut');
CREATE TABLE "Download" (
  "hash" TEXT NOT NULL,
  "sessionId" UUID NOT NULL,
  "scope" JSONB NOT NULL,
  "state" "DownloadState" NOT NULL DEFAULT 'waiting',
  "sentMegabytes" INTEGER NOT NULL DEFAULT 0,
  "createdAt" TIMESTAMPTZ(3) NOT NULL,
  "updatedAt" TIMESTAMPTZ(3) NOT NULL,
  CONSTRAINT "Download_pkey" PRIMARY KEY ("hash"),
  CONSTRAINT "Download_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES "Session"("id") ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE INDEX "Download_sessionId_idx" ON "Download"("sessionId");

ALTER TABLE "FormerGuardian" ADD COLUMN "mayEraseChild" BOOLEAN NOT NULL DEFAULT false;
UPDATE "FormerGuardian" former SET "mayEraseChild" = true
FROM "Child" k WHERE k.id = former."childId" AND former.barred AND former."endedAt" >= k."removedAt";
