-- Indexes that Prisma's schema cannot describe. Their names end in _by_hand.

-- A post writes an inbox row for each parent, and most rows belong in none of these.
CREATE INDEX "Notification_actorId_by_hand" ON "Notification"("actorId") WHERE "actorId" IS NOT NULL;
CREATE INDEX "Notification_commentId_by_hand" ON "Notification"("commentId") WHERE "commentId" IS NOT NULL;
CREATE INDEX "Notification_requestId_by_hand" ON "Notification"("requestId") WHERE "requestId" IS NOT NULL;
CREATE INDEX "Notification_invitationId_by_hand" ON "Notification"("invitationId") WHERE "invitationId" IS NOT NULL;
CREATE INDEX "Notification_textDueAt_by_hand" ON "Notification"("textDueAt") WHERE "textDueAt" IS NOT NULL;
CREATE INDEX "Notification_unread_by_hand" ON "Notification"("userId") WHERE "readAt" IS NULL;

-- Read counts and unread counts, each without a visit to the table.
CREATE INDEX "ReadReceipt_postId_by_hand" ON "ReadReceipt"("postId") INCLUDE ("userId");
CREATE INDEX "Post_notices_by_hand" ON "Post"("classId", "createdAt") INCLUDE (id, "wholeClass")
  WHERE kind = 'notice' AND "deletedAt" IS NULL;

-- The order of a class's list of requests.
CREATE INDEX "Request_rank_by_hand" ON "Request"(
  "classId",
  (CASE WHEN "withdrawnAt" IS NOT NULL OR state = 'completed' THEN 0
    WHEN state = 'sent' THEN 3 WHEN type = 'medication' THEN 2 ELSE 1 END),
  "createdAt",
  id
);
