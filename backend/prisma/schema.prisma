// Accounts, classes and posts. The other features' tables are in models/.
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

enum Language {
  ko
  en
}

enum Role {
  teacher
  parent
}

enum PostKind {
  news
  notice
  learning
}

model User {
  id                  String    @id @default(uuid()) @db.Uuid
  /// Null once the account is deleted or has lost its number.
  phone               String?   @unique
  displayName         String    @default("")
  avatarMediaId       String?   @unique @db.Uuid
  language            Language  @default(ko)
  mutedPushes         String[]  @default([])
  followUpTexts       Boolean   @default(true)
  createdAt           DateTime  @db.Timestamptz(3)
  lastSeenAt          DateTime  @db.Timestamptz(3)
  lastFollowUpAt      DateTime? @db.Timestamptz(3)
  phoneLostAt         DateTime? @db.Timestamptz(3)
  deletionRequestedAt DateTime? @db.Timestamptz(3)
  /// Seals a new number for the journal.
  journalKey          String    @default(dbgenerated("(gen_random_uuid())::text"))

  avatar               Media?            @relation("avatar", fields: [avatarMediaId], references: [id], onDelete: SetNull)
  uploads              Media[]           @relation("owner")
  sessions             Session[]
  challenges           SignInChallenge[]
  devices              DeviceToken[]
  storedReplies        StoredReply[]
  createdClasses       Class[]
  memberships          Membership[]
  guardianships        Guardian[]
  formerGuardianships  FormerGuardian[]
  posts                Post[]
  comments             Comment[]
  receipts             ReadReceipt[]
  causedNotifications  Notification[]    @relation("actor")
  sentInvitations      Invitation[]      @relation("inviter")
  joinedInvitations    Invitation[]      @relation("joiner")
  blocksMade           InvitationBlock[] @relation("blocker")
  blocksReceived       InvitationBlock[] @relation("blocked")
  requests             Request[]         @relation("sender")
  acknowledgedRequests Request[]         @relation("acknowledger")
  completedRequests    Request[]         @relation("completer")
  submissions          Submission[]
  deletionReceipt      DeletionReceipt?
}

/// One sign-in on one device. Deleting the row ends its tokens, socket and media links.
model Session {
  id         String   @id @default(uuid()) @db.Uuid
  userId     String   @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)
  lastUsedAt DateTime @db.Timestamptz(3)

  user          User           @relation(fields: [userId], references: [id], onDelete: Cascade)
  refreshTokens RefreshToken[]
  device        DeviceToken?

  @@index([userId])
}

model RefreshToken {
  hash       String    @id
  sessionId  String    @db.Uuid
  parentHash String?
  /// Set when a later token was used, which proves that the reply carrying it arrived.
  spentAt    DateTime? @db.Timestamptz(3)

  session Session @relation(fields: [sessionId], references: [id], onDelete: Cascade)

  @@index([sessionId])
}

/// A number's current code and wrong tries, as keyed hashes only.
model SignInCode {
  phoneKey    String    @id
  codeHash    String?
  expiresAt   DateTime? @db.Timestamptz(3)
  misses      Int       @default(0)
  locks       Int       @default(0)
  lockedUntil DateTime? @db.Timestamptz(3)
  forgetAt    DateTime  @db.Timestamptz(3)
}

model SignInChallenge {
  tokenHash String   @id
  userId    String   @db.Uuid
  expiresAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model DeviceToken {
  sessionId String   @id @db.Uuid
  userId    String   @db.Uuid
  token     String
  platform  String
  updatedAt DateTime @db.Timestamptz(3)

  session Session @relation(fields: [sessionId], references: [id], onDelete: Cascade)
  user    User    @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

/// What a request with an Idempotency-Key did, as ids and outcomes only.
model StoredReply {
  userId    String   @db.Uuid
  key       String
  bodyHash  String
  result    Json
  createdAt DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, key])
}

/// In the shape that rate-limiter-flexible expects, column order included. Keys are keyed hashes.
model RateLimit {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}

model Class {
  id              String   @id @default(uuid()) @db.Uuid
  name            String
  institutionName String?
  createdBy       String?  @db.Uuid
  createdAt       DateTime @db.Timestamptz(3)
  archived        Boolean  @default(false)

  creator         User?            @relation(fields: [createdBy], references: [id], onDelete: SetNull)
  memberships     Membership[]
  children        Child[]
  formerGuardians FormerGuardian[]
  invitations     Invitation[]
  posts           Post[]
  requests        Request[]

  @@index([createdBy])
}

model Membership {
  id        String    @id @default(uuid()) @db.Uuid
  classId   String    @db.Uuid
  userId    String    @db.Uuid
  role      Role
  joinedAt  DateTime  @db.Timestamptz(3)
  /// When a guardian consented, by joining.
  consentAt DateTime? @db.Timestamptz(3)
  /// When the member last looked at the timeline.
  seenAt    DateTime? @db.Timestamptz(3)

  class Class @relation(fields: [classId], references: [id], onDelete: Cascade)
  user  User  @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([classId, userId])
  @@index([userId])
}

model Child {
  id        String    @id @default(uuid()) @db.Uuid
  classId   String    @db.Uuid
  name      String
  createdAt DateTime  @db.Timestamptz(3)
  /// Set when the child has left the class. Such a child has no Guardian rows and is in no count.
  removedAt DateTime? @db.Timestamptz(3)

  class           Class            @relation(fields: [classId], references: [id], onDelete: Cascade)
  guardians       Guardian[]
  formerGuardians FormerGuardian[]
  audiences       PostAudience[]
  comments        Comment[]
  invitations     Invitation[]
  requests        Request[]
  submissions     Submission[]

  @@index([classId])
}

model Guardian {
  childId   String   @db.Uuid
  userId    String   @db.Uuid
  /// The child's class, repeated here for the hot reads.
  classId   String   @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  child Child @relation(fields: [childId], references: [id], onDelete: Cascade)
  user  User  @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([childId, userId])
  @@index([userId, classId])
}

model Post {
  /// Ordered by time, so that what belongs to recent posts lies together in the other tables' indexes.
  id                 String    @id @default(uuid(7)) @db.Uuid
  classId            String    @db.Uuid
  authorId           String    @db.Uuid
  kind               PostKind
  title              String?
  body               String
  /// Stored, so that a post whose chosen children are all gone does not open to everyone.
  wholeClass         Boolean
  learningContentUrl String?
  urgent             Boolean   @default(false)
  createdAt          DateTime  @db.Timestamptz(3)
  editedAt           DateTime? @db.Timestamptz(3)
  remindedAt         DateTime? @db.Timestamptz(3)
  deletedAt          DateTime? @db.Timestamptz(3)

  class       Class          @relation(fields: [classId], references: [id], onDelete: Restrict)
  author      User           @relation(fields: [authorId], references: [id], onDelete: Restrict)
  audience    PostAudience[]
  media       Media[]
  comments    Comment[]
  receipts    ReadReceipt[]
  submissions Submission[]

  @@index([classId, createdAt, id])
  @@index([classId, kind, createdAt, id])
  @@index([authorId, deletedAt])
}

model PostAudience {
  postId  String @db.Uuid
  childId String @db.Uuid

  post  Post  @relation(fields: [postId], references: [id], onDelete: Cascade)
  child Child @relation(fields: [childId], references: [id], onDelete: Cascade)

  @@id([postId, childId])
  @@index([childId])
}

model ReadReceipt {
  postId String   @db.Uuid
  userId String   @db.Uuid
  readAt DateTime @db.Timestamptz(3)

  post Post @relation(fields: [postId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  /// A parent's receipts lie together, for their unread count.
  @@id([userId, postId])
}

model Comment {
  id        String    @id @default(uuid()) @db.Uuid
  postId    String    @db.Uuid
  authorId  String    @db.Uuid
  /// Set when only this child's family and the teachers may see it. It goes with the child and never widens.
  childId   String?   @db.Uuid
  body      String
  createdAt DateTime  @db.Timestamptz(3)
  deletedAt DateTime? @db.Timestamptz(3)

  post          Post           @relation(fields: [postId], references: [id], onDelete: Cascade)
  author        User           @relation(fields: [authorId], references: [id], onDelete: Cascade)
  child         Child?         @relation(fields: [childId], references: [id], onDelete: Cascade)
  notifications Notification[]

  @@index([postId, createdAt])
  @@index([authorId, deletedAt, postId])
  @@index([childId])
}

/// An inbox row. It holds no text, and goes with whatever it points at.
model Notification {
  id           String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  /// Has no key, whose check would slow a post to a large class. A writer locks the account's row instead,
  /// and a trigger deletes the rows with it.
  userId       String    @db.Uuid
  kind         String
  targetId     String    @db.Uuid
  /// Has no key, for the same reason. The row goes with its reader's membership.
  classId      String?   @db.Uuid
  /// Null for a post itself, whose author it would repeat.
  actorId      String?   @db.Uuid
  /// Has no key, for the same reason. `notify` locks the post once, and a trigger deletes the rows with it.
  postId       String?   @db.Uuid
  commentId    String?   @db.Uuid
  requestId    String?   @db.Uuid
  invitationId String?   @db.Uuid
  createdAt    DateTime  @db.Timestamptz(3)
  readAt       DateTime? @db.Timestamptz(3)
  /// When a text follows if the subject is still unread. Null once sent or dropped.
  textDueAt    DateTime? @db.Timestamptz(3)
  textedAt     DateTime? @db.Timestamptz(3)
  /// How often the gateway has refused that text.
  textFailures Int       @default(0)

  actor      User?       @relation("actor", fields: [actorId], references: [id], onDelete: Cascade)
  comment    Comment?    @relation(fields: [commentId], references: [id], onDelete: Cascade)
  request    Request?    @relation(fields: [requestId], references: [id], onDelete: Cascade)
  invitation Invitation? @relation(fields: [invitationId], references: [id], onDelete: Cascade)

  @@index([userId, createdAt, id])
  @@index([postId, userId])
}
