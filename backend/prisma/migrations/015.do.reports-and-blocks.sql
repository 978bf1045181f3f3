ALTER TABLE "User"
  ADD COLUMN "termsAcceptedAt" TIMESTAMPTZ(3),
  ADD COLUMN "suspendedAt" TIMESTAMPTZ(3),
  ADD COLUMN "sampleUntil" TIMESTAMPTZ(3);
CREATE INDEX "User_sample_by_hand" ON "User"("sampleUntil") WHERE "sampleUntil" IS NOT NULL;

CREATE TYPE "ReportSubject" AS ENUM ('post', 'comment', 'class');

CREATE TABLE "Report" (
  "id" UUID NOT NULL,
  "subject" "ReportSubject" NOT NULL,
  "classId" UUID NOT NULL REFERENCES "Class"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  "postId" UUID REFERENCES "Post"("id") ON DELETE SET NULL ON UPDATE CASCADE,
  "commentId" UUID REFERENCES "Comment"("id") ON DELETE SET NULL ON UPDATE CASCADE,
  "reporterId" UUID NOT NULL REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  "authorId" UUID REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  "forOperator" BOOLEAN NOT NULL,
  "reason" TEXT NOT NULL,
  "note" TEXT NOT NULL,
  "createdAt" TIMESTAMPTZ(3) NOT NULL,
  CONSTRAINT "Report_pkey" PRIMARY KEY ("id")
);
CREATE INDEX "Report_classId_idx" ON "Report"("classId");
CREATE INDEX "Report_postId_idx" ON "Report"("postId");
CREATE INDEX "Report_commentId_idx" ON "Report"("commentId");
CREATE INDEX "Report_reporterId_idx" ON "Report"("reporterId");
CREATE INDEX "Report_authorId_idx" ON "Report"("authorId");

CREATE TABLE "CommentBlock" (
  "userId" UUID NOT NULL REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  "authorId" UUID NOT NULL REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  CONSTRAINT "CommentBlock_pkey" PRIMARY KEY ("userId", "authorId")
);
CREATE INDEX "CommentBlock_authorId_idx" ON "CommentBlock"("authorId");
