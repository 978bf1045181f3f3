/// The questions under a notice.
model Slip {
  postId    String    @id @db.Uuid
  /// The post's class, repeated here so that the first screen finds a class's open slips at once.
  classId   String    @db.Uuid
  questions Json
  /// The version of the post with which these questions came.
  version   Int
  dueAt     DateTime? @db.Timestamptz(3)
  /// Set by a teacher. Passing the deadline does not set it.
  closed    Boolean   @default(false)

  post    Post         @relation(fields: [postId], references: [id], onDelete: Cascade)
  answers SlipAnswer[]

  @@index([classId])
  @@index([dueAt])
}

/// A child has at most one from each guardian, and one that a teacher recorded. A changed answer is a new row.
model SlipAnswer {
  id         String   @id @default(uuid()) @db.Uuid
  postId     String   @db.Uuid
  childId    String   @db.Uuid
  /// Null for an answer that a teacher recorded.
  guardianId String?  @db.Uuid
  recordedBy String?  @db.Uuid
  /// One for each question: the sorted indexes of the chosen options, or a text.
  values     Json
  /// Set on a guardian's answer when a teacher records one after it.
  overruled  Boolean  @default(false)
  /// Set on a guardian's answer that chose against what a teacher had recorded.
  contests   Boolean  @default(false)
  answeredAt DateTime @db.Timestamptz(3)

  slip     Slip  @relation(fields: [postId], references: [postId], onDelete: Cascade)
  child    Child @relation(fields: [childId], references: [id], onDelete: Cascade)
  guardian User? @relation("answerer", fields: [guardianId], references: [id], onDelete: Cascade)
  recorder User? @relation("recorder", fields: [recordedBy], references: [id], onDelete: SetNull)

  @@unique([postId, childId, guardianId])
  @@index([childId])
  @@index([guardianId])
  @@index([recordedBy])
}
