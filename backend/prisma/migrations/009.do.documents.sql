ALTER TYPE "MediaType" ADD VALUE 'document';

ALTER TABLE "Media"
  ADD COLUMN "name" TEXT,
  ADD COLUMN "pageCount" INTEGER NOT NULL DEFAULT 0,
  ADD COLUMN "sourceId" UUID,
  ADD COLUMN "busyUntil" TIMESTAMPTZ(3),
  ADD COLUMN "refusal" TEXT;
CREATE INDEX "Media_sourceId_idx" ON "Media"("sourceId");

ALTER TABLE "MediaErasure" ADD COLUMN "sourceId" UUID;

CREATE TABLE "DocumentContent" (
  "mediaId" UUID NOT NULL,
  "text" TEXT NOT NULL,
  "letters" TEXT NOT NULL,
  "pages" JSONB NOT NULL,
  CONSTRAINT "DocumentContent_pkey" PRIMARY KEY ("mediaId"),
  CONSTRAINT "DocumentContent_mediaId_fkey" FOREIGN KEY ("mediaId") REFERENCES "Media"("id") ON DELETE CASCADE ON UPDATE CASCADE
);
