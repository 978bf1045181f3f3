-- DropForeignKey
ALTER TABLE "Notification" DROP CONSTRAINT "Notification_userId_fkey";

-- In place of that key, which ran a query for each reader of a post.
CREATE FUNCTION delete_inbox_rows_of_accounts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "Notification" WHERE "userId" = ANY(ARRAY(SELECT id FROM deleted));
  RETURN NULL;
END $$;

CREATE TRIGGER "Notification_goes_with_User" AFTER DELETE ON "User"
  REFERENCING OLD TABLE AS deleted FOR EACH STATEMENT EXECUTE FUNCTION delete_inbox_rows_of_accounts();
