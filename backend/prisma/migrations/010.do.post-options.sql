CREATE TYPE "CommentMode" AS ENUM ('open', 'private', 'off');

ALTER TABLE "Post"
  ADD COLUMN "commentMode" "CommentMode" NOT NULL DEFAULT 'open',
  ADD COLUMN "version" INTEGER NOT NULL DEFAULT 1,
  ADD COLUMN "rereadVersion" INTEGER NOT NULL DEFAULT 1,
  ADD COLUMN "batchId" UUID,
  ADD COLUMN "publishAt" TIMESTAMPTZ(3),
  ADD COLUMN "pinnedAt" TIMESTAMPTZ(3),
  ADD COLUMN "letters" TEXT GENERATED ALWAYS AS (lower(
    regexp_replace(coalesce(title, ''), '[\s\u00a0\u200b\u3000]', '', 'g') || ' ' ||
    regexp_replace(body, '[\s\u00a0\u200b\u3000]', '', 'g'))) STORED;

-- Only documents have a name. Search finds a post's documents from this index alone.
CREATE INDEX "Media_documents_by_hand" ON "Media"("postId") INCLUDE (id) WHERE name IS NOT NULL;

-- Few posts belong in any of these.
CREATE INDEX "Post_batchId_by_hand" ON "Post"("batchId") WHERE "batchId" IS NOT NULL;
CREATE INDEX "Post_scheduled_by_hand" ON "Post"("classId", "createdAt", id) WHERE "publishAt" IS NOT NULL;
CREATE INDEX "Post_pinned_by_hand" ON "Post"("classId", "createdAt", id) WHERE "pinnedAt" IS NOT NULL;

-- Unread counts are read from this index alone, so it needs every column that decides who sees a notice.
DROP INDEX "Post_notices_by_hand";
CREATE INDEX "Post_notices_by_hand" ON "Post"("classId", "createdAt") INCLUDE (id, "wholeClass", "publishAt")
  WHERE kind = 'notice' AND "deletedAt" IS NULL;

-- The Idempotency-Key of a post or a comment lasts as long as the post, since a draft can be sent again at any time.
ALTER TABLE "StoredReply" ADD COLUMN "postId" UUID,
  ADD CONSTRAINT "StoredReply_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Post"("id") ON DELETE SET NULL ON UPDATE CASCADE;
CREATE INDEX "StoredReply_postId_idx" ON "StoredReply"("postId");
UPDATE "StoredReply" r SET "postId" = p.id FROM "Post" p WHERE r.result = to_jsonb(p.id);
UPDATE "StoredReply" r SET "postId" = c."postId" FROM "Comment" c WHERE r.result = to_jsonb(c.id);
