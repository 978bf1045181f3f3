DROP TRIGGER "Notification_goes_with_Post" ON "Post";
DROP TRIGGER "Notification_goes_with_User" ON "User";
DROP FUNCTION delete_inbox_rows();

-- A row whose reader, class or post is gone was never shown, and would fail the new keys.
DELETE FROM "Notification" n
WHERE NOT EXISTS (SELECT FROM "User" WHERE id = n."userId")
  OR (n."classId" IS NOT NULL AND NOT EXISTS (SELECT FROM "Class" WHERE id = n."classId"))
  OR (n."postId" IS NOT NULL AND NOT EXISTS (SELECT FROM "Post" WHERE id = n."postId"));

CREATE INDEX "Notification_classId_idx" ON "Notification"("classId");

ALTER TABLE "Notification"
  ADD CONSTRAINT "Notification_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  ADD CONSTRAINT "Notification_classId_fkey" FOREIGN KEY ("classId") REFERENCES "Class"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  ADD CONSTRAINT "Notification_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Post"("id") ON DELETE CASCADE ON UPDATE CASCADE;
