ALTER TABLE "Notification"
  ADD COLUMN "lost" JSONB,
  ADD COLUMN "textKind" TEXT,
  ADD COLUMN "textProblem" TEXT,
  ADD COLUMN "textIsRepeat" BOOLEAN NOT NULL DEFAULT false;

-- An urgent notice's first rows were written with the post. Later ones ask for a second reading.
UPDATE "Notification" n SET "textKind" = CASE
    WHEN kind = 'medication_request' THEN 'medication'
    WHEN kind = 'reminder' THEN 'reminder'
    WHEN (SELECT p.urgent AND p."createdAt" = n."createdAt" FROM "Post" p WHERE p.id = n."postId") THEN 'urgent'
    ELSE 'unread'
  END
WHERE "textDueAt" IS NOT NULL OR "textedAt" IS NOT NULL;

ALTER TABLE "User" ADD COLUMN "textUntilIRead" BOOLEAN NOT NULL DEFAULT false;

CREATE TABLE "SentText" (
  "id" UUID NOT NULL,
  "kind" TEXT NOT NULL,
  "classId" UUID,
  "numberKey" TEXT,
  "payerKey" TEXT,
  "source" TEXT,
  "outcome" TEXT NOT NULL,
  "units" INTEGER NOT NULL DEFAULT 0,
  "triedAt" TIMESTAMPTZ(3) NOT NULL,
  CONSTRAINT "SentText_pkey" PRIMARY KEY ("id"),
  CONSTRAINT "SentText_classId_fkey" FOREIGN KEY ("classId") REFERENCES "Class"("id") ON DELETE SET NULL ON UPDATE CASCADE
);
CREATE INDEX "SentText_triedAt_idx" ON "SentText"("triedAt");
CREATE INDEX "SentText_classId_idx" ON "SentText"("classId");

CREATE TABLE "InvitationText" (
  "id" UUID NOT NULL,
  "queuedAt" TIMESTAMPTZ(3) NOT NULL,
  "textDueAt" TIMESTAMPTZ(3) NOT NULL,
  "textFailures" INTEGER NOT NULL DEFAULT 0,
  "textIsRepeat" BOOLEAN NOT NULL DEFAULT false,
  CONSTRAINT "InvitationText_pkey" PRIMARY KEY ("id")
);

-- Until now, each of these waited as a job of its own.
INSERT INTO "InvitationText" (id, "queuedAt", "textDueAt")
SELECT "textId", max("createdAt"), max("createdAt") FROM "Invitation"
WHERE state = 'pending' AND "textId" IS NOT NULL AND "textState" <> 'sent' GROUP BY "textId";

CREATE TABLE "AskedCode" (
  "phoneKey" TEXT NOT NULL,
  "addressKey" TEXT NOT NULL,
  "codeHash" TEXT NOT NULL,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL,
  "missed" BOOLEAN NOT NULL,
  CONSTRAINT "AskedCode_pkey" PRIMARY KEY ("phoneKey", "addressKey"),
  CONSTRAINT "AskedCode_phoneKey_fkey" FOREIGN KEY ("phoneKey") REFERENCES "SignInCode"("phoneKey") ON DELETE CASCADE ON UPDATE CASCADE
);
