model User {
  id                  String    @id @default(uuid()) @db.Uuid
  /// Null once the account is deleted or has lost its number.
  phone               String?   @unique
  displayName         String    @default("")
  avatarMediaId       String?   @unique @db.Uuid
  language            String    @default("ko")
  mutedPushes         String[]  @default([])
  followUpTexts       Boolean   @default(true)
  /// Texted about a notice even when the child's other guardian has read it.
  textUntilIRead      Boolean   @default(false)
  createdAt           DateTime  @db.Timestamptz(3)
  lastSeenAt          DateTime  @db.Timestamptz(3)
  lastFollowUpAt      DateTime? @db.Timestamptz(3)
  phoneLostAt         DateTime? @db.Timestamptz(3)
  /// Null for an account that is older than the terms.
  termsAcceptedAt     DateTime? @db.Timestamptz(3)
  suspendedAt         DateTime? @db.Timestamptz(3)
  /// Set on the accounts made for a store's reviewer, which cause no texts and are deleted at this time.
  sampleUntil         DateTime? @db.Timestamptz(3)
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
  answers              SlipAnswer[]      @relation("answerer")
  recordedAnswers      SlipAnswer[]      @relation("recorder")
  notifications        Notification[]    @relation("reader")
  causedNotifications  Notification[]    @relation("actor")
  sentInvitations      Invitation[]      @relation("inviter")
  joinedInvitations    Invitation[]      @relation("joiner")
  blocksMade           InvitationBlock[] @relation("blocker")
  blocksReceived       InvitationBlock[] @relation("blocked")
  requests             Request[]         @relation("sender")
  acknowledgedRequests Request[]         @relation("acknowledger")
  completedRequests    Request[]         @relation("completer")
  confirmedRequests    Request[]         @relation("confirmer")
  submissions          Submission[]
  reportsMade          Report[]          @relation("reporter")
  reportsReceived      Report[]          @relation("reported")
  commentBlocks        CommentBlock[]    @relation("commentBlocker")
  commentsBlockedBy    CommentBlock[]    @relation("blockedCommenter")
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
  downloads     Download[]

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

  asked AskedCode[]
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
  /// Set for a post or a comment, whose draft can be sent again at any time. The row does not expire while it is set.
  postId    String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  user User  @relation(fields: [userId], references: [id], onDelete: Cascade)
  post Post? @relation(fields: [postId], references: [id], onDelete: SetNull)

  @@id([userId, key])
  @@index([postId])
}

/// In the shape that rate-limiter-flexible expects, column order included. Keys are keyed hashes.
model RateLimit {
  key    String  @id @db.VarChar(255)
  points Int     @default(0)
  expire BigInt?
}
