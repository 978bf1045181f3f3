enum ReportSubject {
  post
  comment
  class
}

/// An open report; closing one deletes it. It outlives a deleted post or comment, but holds no copy of their text,
/// which could be about a child whose data is erased meanwhile.
model Report {
  id          String        @id @default(uuid()) @db.Uuid
  subject     ReportSubject
  classId     String        @db.Uuid
  postId      String?       @db.Uuid
  commentId   String?       @db.Uuid
  reporterId  String        @db.Uuid
  /// Who wrote the post or the comment, or made the class.
  authorId    String?       @db.Uuid
  /// Set when it is about a teacher. The class's teachers then never see it.
  forOperator Boolean
  reason      String
  note        String
  createdAt   DateTime      @db.Timestamptz(3)

  class    Class    @relation(fields: [classId], references: [id], onDelete: Cascade)
  post     Post?    @relation(fields: [postId], references: [id], onDelete: SetNull)
  comment  Comment? @relation(fields: [commentId], references: [id], onDelete: SetNull)
  reporter User     @relation("reporter", fields: [reporterId], references: [id], onDelete: Cascade)
  author   User?    @relation("reported", fields: [authorId], references: [id], onDelete: Cascade)

  @@index([classId])
  @@index([postId])
  @@index([commentId])
  @@index([reporterId])
  @@index([authorId])
}

model CommentBlock {
  userId   String @db.Uuid
  authorId String @db.Uuid

  user   User @relation("commentBlocker", fields: [userId], references: [id], onDelete: Cascade)
  author User @relation("blockedCommenter", fields: [authorId], references: [id], onDelete: Cascade)

  @@id([userId, authorId])
  @@index([authorId])
}
