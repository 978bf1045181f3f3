-- A code that is being sent has a row beside the one that last arrived.
ALTER TABLE "AskedCode"
  DROP CONSTRAINT "AskedCode_pkey",
  ADD CONSTRAINT "AskedCode_pkey" PRIMARY KEY ("phoneKey", "addressKey", "codeHash");

ALTER TABLE "Notification" ADD COLUMN "textUnmatched" INTEGER NOT NULL DEFAULT 0;
ALTER TABLE "InvitationText" ADD COLUMN "textUnmatched" INTEGER NOT NULL DEFAULT 0;
