/// An inbox row. It holds ids only, and is deleted with any row that it points at, or when it expires.
model Notification {
  id           String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId       String    @db.Uuid
  kind         String
  targetId     String    @db.Uuid
  classId      String?   @db.Uuid
  /// Who caused it. Null for a new post, where that is the post's author.
  actorId      String?   @db.Uuid
  postId       String?   @db.Uuid
  commentId    String?   @db.Uuid
  requestId    String?   @db.Uuid
  invitationId String?   @db.Uuid
  createdAt    DateTime  @db.Timestamptz(3)
  readAt       DateTime? @db.Timestamptz(3)
  /// For a row that tells of a deletion: how much its reader lost, as counts.
  lost         Json?
  /// Which text follows this row, if any.
  textKind     String?
  /// When that text is due. Null once it is sent or dropped.
  textDueAt    DateTime? @db.Timestamptz(3)
  textedAt     DateTime? @db.Timestamptz(3)
  /// Why the latest try did not end in `textedAt`: `capped`, `failed` or `unconfirmed`.
  textProblem  String?
  /// How often the gateway has refused the text.
  textFailures Int       @default(0)
  /// How many of those refusals were only an answer that did not match SMS_SUCCESS.
  textUnmatched Int      @default(0)
  /// Set once a try got no answer, so that the text is repeated only once.
  textIsRepeat Boolean   @default(false)

  user       User        @relation("reader", fields: [userId], references: [id], onDelete: Cascade)
  class      Class?      @relation(fields: [classId], references: [id], onDelete: Cascade)
  post       Post?       @relation(fields: [postId], references: [id], onDelete: Cascade)
  actor      User?       @relation("actor", fields: [actorId], references: [id], onDelete: Cascade)
  comment    Comment?    @relation(fields: [commentId], references: [id], onDelete: Cascade)
  request    Request?    @relation(fields: [requestId], references: [id], onDelete: Cascade)
  invitation Invitation? @relation(fields: [invitationId], references: [id], onDelete: Cascade)

  @@index([userId, createdAt, id])
  @@index([postId, userId])
  @@index([classId])
}
