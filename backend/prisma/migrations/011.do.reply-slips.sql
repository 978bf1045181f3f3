CREATE TABLE "Slip" (
  "postId" UUID NOT NULL,
  "classId" UUID NOT NULL,
  "questions" JSONB NOT NULL,
  "version" INTEGER NOT NULL,
  "dueAt" TIMESTAMPTZ(3),
  "closed" BOOLEAN NOT NULL DEFAULT false,
  CONSTRAINT "Slip_pkey" PRIMARY KEY ("postId"),
  CONSTRAINT "Slip_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Post"("id") ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE INDEX "Slip_classId_idx" ON "Slip"("classId");
CREATE INDEX "Slip_dueAt_idx" ON "Slip"("dueAt");

CREATE TABLE "SlipAnswer" (
  "id" UUID NOT NULL,
  "postId" UUID NOT NULL,
  "childId" UUID NOT NULL,
  "guardianId" UUID,
  "recordedBy" UUID,
  "values" JSONB NOT NULL,
  "overruled" BOOLEAN NOT NULL DEFAULT false,
  "contests" BOOLEAN NOT NULL DEFAULT false,
  "answeredAt" TIMESTAMPTZ(3) NOT NULL,
  CONSTRAINT "SlipAnswer_pkey" PRIMARY KEY ("id"),
  CONSTRAINT "SlipAnswer_postId_fkey" FOREIGN KEY ("postId") REFERENCES "Slip"("postId") ON DELETE CASCADE ON UPDATE CASCADE,
  CONSTRAINT "SlipAnswer_childId_fkey" FOREIGN KEY ("childId") REFERENCES "Child"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  CONSTRAINT "SlipAnswer_guardianId_fkey" FOREIGN KEY ("guardianId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE,
  CONSTRAINT "SlipAnswer_recordedBy_fkey" FOREIGN KEY ("recordedBy") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE
);
CREATE UNIQUE INDEX "SlipAnswer_postId_childId_guardianId_key" ON "SlipAnswer"("postId", "childId", "guardianId");
CREATE INDEX "SlipAnswer_childId_idx" ON "SlipAnswer"("childId");
CREATE INDEX "SlipAnswer_guardianId_idx" ON "SlipAnswer"("guardianId");
CREATE INDEX "SlipAnswer_recordedBy_idx" ON "SlipAnswer"("recordedBy");
