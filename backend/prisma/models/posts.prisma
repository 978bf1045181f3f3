enum PostKind {
  news
  notice
  learning
}

enum CommentMode {
  open
  private
  off
}

model Post {
  /// Ordered by time, so that what belongs to recent posts lies together in the other tables' indexes.
  id                 String      @id @default(uuid(7)) @db.Uuid
  classId            String      @db.Uuid
  authorId           String      @db.Uuid
  kind               PostKind
  title              String?
  body               String
  /// For search: the title and body in lower case and without spaces. The database keeps it up to date.
  letters            String?     @ignore
  /// Stored, so that a post whose chosen children are all gone does not open to everyone.
  wholeClass         Boolean
  learningContentUrl String?
  urgent             Boolean     @default(false)
  commentMode        CommentMode @default(open)
  /// Goes up with each edit.
  version            Int         @default(1)
  /// The version at which families were last asked to read it. Opening an earlier one does not count.
  rereadVersion      Int         @default(1)
  /// Shared by the copies of a post that was sent to several classes.
  batchId            String?     @db.Uuid
  /// Set only while the post waits to go out. Until then, only teachers see it.
  publishAt          DateTime?   @db.Timestamptz(3)
  /// Its place in the timeline. A scheduled post gets a new one when it goes out.
  createdAt          DateTime    @db.Timestamptz(3)
  editedAt           DateTime?   @db.Timestamptz(3)
  pinnedAt           DateTime?   @db.Timestamptz(3)
  remindedAt         DateTime?   @db.Timestamptz(3)
  deletedAt          DateTime?   @db.Timestamptz(3)
  /// Seals an edit for the journal.
  journalKey         String      @default(dbgenerated("(gen_random_uuid())::text"))

  class       Class          @relation(fields: [classId], references: [id], onDelete: Restrict)
  author      User           @relation(fields: [authorId], references: [id], onDelete: Restrict)
  audience    PostAudience[]
  replies     StoredReply[]
  media       Media[]
  comments    Comment[]
  receipts    ReadReceipt[]
  submissions Submission[]
  slip        Slip?
  downloadNotice DownloadNotice?
  notifications Notification[]
  reports     Report[]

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
  reports       Report[]

  @@index([postId, createdAt])
  @@index([authorId, deletedAt, postId])
  @@index([childId])
}
