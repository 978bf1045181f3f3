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
  /// Seals a new name for the journal.
  journalKey String @default(dbgenerated("(gen_random_uuid())::text"))

  creator         User?            @relation(fields: [createdBy], references: [id], onDelete: SetNull)
  memberships     Membership[]
  children        Child[]
  formerGuardians FormerGuardian[]
  invitations     Invitation[]
  posts           Post[]
  requests        Request[]
  notifications   Notification[]
  sentTexts       SentText[]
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

/// A child of one class, from the moment that a teacher lists them.
model Child {
  id          String    @id @default(uuid()) @db.Uuid
  classId     String    @db.Uuid
  /// The name that teachers see, with its tag. No two children on a roster share one. Families never see it.
  name        String
  /// What the server put in brackets after the name, to tell the child from a namesake.
  tag         String?
  /// What told the child from a namesake in the teacher's list, such as their number. It makes the best tag.
  listTag     String?
  /// Listed by number alone. Until someone joins, `name` shows the number's last digits.
  unnamed     Boolean   @default(false)
  /// Names before a correction or a merge, so that an older list still finds the child.
  formerNames String[]  @default([])
  /// The name that the child's guardians see. Null until the first of them joins.
  homeName    String?
  /// Another entry that could be the same child. The roster asks the teacher, who merges them or clears this.
  maybeSameAs String?   @db.Uuid
  createdAt   DateTime  @db.Timestamptz(3)
  /// Set while the child is off the roster. Such a child has no Guardian rows and is in no count.
  removedAt   DateTime? @db.Timestamptz(3)
  /// Seals a new name for the journal.
  journalKey String @default(dbgenerated("(gen_random_uuid())::text"))

  class           Class            @relation(fields: [classId], references: [id], onDelete: Cascade)
  lookalike       Child?           @relation("lookalike", fields: [maybeSameAs], references: [id], onDelete: SetNull)
  lookalikes      Child[]          @relation("lookalike")
  guardians       Guardian[]
  formerGuardians FormerGuardian[]
  audiences       PostAudience[]
  comments        Comment[]
  invitations     Invitation[]
  requests        Request[]
  submissions     Submission[]
  answers         SlipAnswer[]

  @@index([classId])
  @@index([maybeSameAs])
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
