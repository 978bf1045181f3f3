-- So that a new language needs no migration.
ALTER TABLE "User" ALTER COLUMN "language" DROP DEFAULT;
ALTER TABLE "User" ALTER COLUMN "language" TYPE TEXT, ALTER COLUMN "language" SET DEFAULT 'ko';
DROP TYPE "Language";
