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
}

model Invitation {
  id          String          @id @default(uuid()) @db.Uuid
  classId     String          @db.Uuid
  /// Shared by the numbers of one row of a list: they are one child's guardians.
  familyId    String          @db.Uuid
  /// Null once erased.
  phone       String?
  role        Role            @default(parent)
  /// The name that Join must be given: the child's, or a co-teacher's own.
  childName   String?
  childId     String?         @db.Uuid
  invitedBy   String?         @db.Uuid
  joinedBy    String?         @db.Uuid
  state       InvitationState @default(pending)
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
  @@index([childId])
  @@index([invitedBy])
  @@index([joinedBy])
}

model InvitationBlock {
  userId    String   @db.Uuid
  teacherId String   @db.Uuid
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
  endedAt          DateTime @db.Timestamptz(3)

  class Class  @relation(fields: [classId], references: [id], onDelete: Cascade)
  user  User   @relation(fields: [userId], references: [id], onDelete: Cascade)
  child Child? @relation(fields: [childId], references: [id], onDelete: SetNull)

  @@index([classId])
  @@index([userId])
  @@index([childId])
}
