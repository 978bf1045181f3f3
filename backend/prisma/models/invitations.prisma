enum InvitationState {
  pending
  joined
  declined
  expired
  revoked
}

enum TextState {
  queued
  sent
  failed
  capped
  unconfirmed
}

model Invitation {
  id          String          @id @default(uuid()) @db.Uuid
  classId     String          @db.Uuid
  /// Null for a co-teacher.
  childId     String?         @db.Uuid
  /// The number that can join. It follows an account to a new number, and is null if the account lost its own.
  phone       String?
  /// The number that teachers see. It changes only for a member, so an invitation reveals nobody's new number.
  listedPhone String?
  role        Role            @default(parent)
  /// The name that Join must be given: the child's, or a co-teacher's own.
  childName   String?
  /// A teacher cleared `childName`, so any answer joins the child. Without this, a different name makes a new child.
  checkWaived Boolean         @default(false)
  invitedBy   String?         @db.Uuid
  joinedBy    String?         @db.Uuid
  state       InvitationState @default(pending)
  /// Revoked as a wrong number, or with a removal: a later list does not bring it back by itself.
  skipInLists Boolean         @default(false)
  /// Sent by a teacher who was told that the number had been removed.
  invitedBack Boolean         @default(false)
  /// Revoked at Join, because its holder turned out to be someone who had been removed.
  turnedAway  Boolean         @default(false)
  /// The latest text, which siblings' invitations share.
  textId      String?         @db.Uuid
  textState   TextState       @default(queued)
  misses      Int             @default(0)
  firstMiss   String?
  lockedUntil DateTime?       @db.Timestamptz(3)
  createdAt   DateTime        @db.Timestamptz(3)
  expiresAt   DateTime        @db.Timestamptz(3)
  joinedAt    DateTime?       @db.Timestamptz(3)
  endedAt     DateTime?       @db.Timestamptz(3)

  class         Class          @relation(fields: [classId], references: [id], onDelete: Cascade)
  child         Child?         @relation(fields: [childId], references: [id], onDelete: Cascade)
  inviter       User?          @relation("inviter", fields: [invitedBy], references: [id], onDelete: SetNull)
  joiner        User?          @relation("joiner", fields: [joinedBy], references: [id], onDelete: Cascade)
  notifications Notification[]

  @@index([classId])
  @@index([phone])
  @@index([textId])
  @@index([childId])
  @@index([invitedBy])
  @@index([joinedBy])
}

model InvitationBlock {
  userId    String   @db.Uuid
  teacherId String   @db.Uuid
  /// Set once the blocker has changed number. The teacher is then not told "blocked", which would say whose it is.
  silent    Boolean  @default(false)
  createdAt DateTime @db.Timestamptz(3)

  user    User @relation("blocker", fields: [userId], references: [id], onDelete: Cascade)
  teacher User @relation("blocked", fields: [teacherId], references: [id], onDelete: Cascade)

  @@id([userId, teacherId])
  @@index([teacherId])
}

/// A guardian who left a class or was removed. A later list skips a removed one, and deletion finds their child.
model FormerGuardian {
  id               String   @id @default(uuid()) @db.Uuid
  classId          String   @db.Uuid
  userId           String   @db.Uuid
  childId          String?  @db.Uuid
  removedByTeacher Boolean
  /// A teacher removed this person, and not just their child.
  barred           Boolean  @default(false)
  /// Release 0.1.0 did not tell a transfer from a bar. Those who had that right then keep it, though they count as barred.
  mayEraseChild    Boolean  @default(false)
  /// Set once they have changed number. Teachers are then not told "removed", which would say whose it is.
  silent           Boolean  @default(false)
  endedAt          DateTime @db.Timestamptz(3)

  class Class  @relation(fields: [classId], references: [id], onDelete: Cascade)
  user  User   @relation(fields: [userId], references: [id], onDelete: Cascade)
  child Child? @relation(fields: [childId], references: [id], onDelete: SetNull)

  @@index([classId])
  @@index([userId])
  @@index([childId])
}

/// Keyed hashes of every piece of the names in one invitation text. None of them opens a dormant account.
model TextedNames {
  id       String    @id @default(uuid()) @db.Uuid
  phone    String
  hashes   Int[]
  /// When to forget all but the pieces of the account's own names. Null once that is done.
  narrowAt DateTime? @db.Timestamptz(3)

  @@index([phone])
  @@index([narrowAt])
}
