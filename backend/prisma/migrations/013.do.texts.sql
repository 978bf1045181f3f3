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
