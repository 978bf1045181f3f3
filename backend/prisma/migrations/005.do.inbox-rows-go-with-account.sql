-- DropForeignKey
ALTER TABLE "Notification" DROP CONSTRAINT "Notification_userId_fkey";

-- In place of a cascading key, which runs a query for each reader of a post. Its argument names the column.
CREATE FUNCTION delete_inbox_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('DELETE FROM "Notification" WHERE %I = ANY($1)', TG_ARGV[0]) USING ARRAY(SELECT id FROM deleted);
  RETURN NULL;
END $$;

DROP TRIGGER "Notification_goes_with_Post" ON "Post";
DROP FUNCTION delete_inbox_rows_of_posts();

CREATE TRIGGER "Notification_goes_with_Post" AFTER DELETE ON "Post"
  REFERENCING OLD TABLE AS deleted FOR EACH STATEMENT EXECUTE FUNCTION delete_inbox_rows('postId');
CREATE TRIGGER "Notification_goes_with_User" AFTER DELETE ON "User"
  REFERENCING OLD TABLE AS deleted FOR EACH STATEMENT EXECUTE FUNCTION delete_inbox_rows('userId');
