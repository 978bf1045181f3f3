-- In place of a cascading key, which would look the post up again for each of its readers' rows.
CREATE FUNCTION delete_inbox_rows_of_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "Notification" WHERE "postId" = ANY(ARRAY(SELECT id FROM deleted));
  RETURN NULL;
END $$;

CREATE TRIGGER "Notification_goes_with_Post" AFTER DELETE ON "Post"
  REFERENCING OLD TABLE AS deleted FOR EACH STATEMENT EXECUTE FUNCTION delete_inbox_rows_of_posts();
