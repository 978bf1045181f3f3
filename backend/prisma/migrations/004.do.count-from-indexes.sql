-- DropIndex
DROP INDEX "Request_childId_idx";

-- DropIndex
DROP INDEX "Request_parentId_idx";

-- DropIndex
DROP INDEX "Media_ownerId_idx";

-- DropIndex
DROP INDEX "Post_authorId_idx";

-- DropIndex
DROP INDEX "Comment_authorId_idx";

-- CreateIndex
CREATE INDEX "Request_childId_type_parentId_idx" ON "Request"("childId", "type", "parentId");

-- CreateIndex
CREATE INDEX "Request_parentId_state_idx" ON "Request"("parentId", "state");

-- CreateIndex
CREATE INDEX "Media_ownerId_use_type_idx" ON "Media"("ownerId", "use", "type");

-- CreateIndex
CREATE INDEX "Post_authorId_deletedAt_idx" ON "Post"("authorId", "deletedAt");

-- CreateIndex
CREATE INDEX "Comment_authorId_deletedAt_postId_idx" ON "Comment"("authorId", "deletedAt", "postId");

-- The few posts that are deleted and not yet swept.
CREATE INDEX "Post_deleted_by_hand" ON "Post"(id) WHERE "deletedAt" IS NOT NULL;
