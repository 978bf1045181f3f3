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
