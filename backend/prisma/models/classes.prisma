enum Role {
  teacher
  parent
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
  notifications   Notification[]
  reports         Report[]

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
  answers         SlipAnswer[]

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
