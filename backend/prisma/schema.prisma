// The tables are in models/, a file for each topic.
// After a change, `npm run db:migration` writes the SQL and the client.
// Indexes that Prisma cannot describe are only in the migrations, with names that end in _by_hand.

generator client {
  provider            = "prisma-client"
  output              = "../src/db/generated"
  engineType          = "client"
  moduleFormat        = "esm"
  importFileExtension = "ts"
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}
