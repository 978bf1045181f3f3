enum RequestType {
  medication
  home
}

enum RequestState {
  sent
  acknowledged
  completed
}

enum CancelReason {
  sender_left
  data_deleted
  no_teacher
}

model Request {
  id                 String        @id @default(uuid()) @db.Uuid
  classId            String        @db.Uuid
  /// Null only in what remains of a dose after its child was erased.
  childId            String?       @db.Uuid
  /// Null only in what remains of a dose after its sender's data was deleted: the day, and that it was cancelled.
  parentId           String?       @db.Uuid
  type               RequestType
  medicineName       String?
  dose               String?
  times              String[]      @default([])
  /// The dosing day in Seoul, as YYYY-MM-DD.
  date               String
  /// The dose that was next when the request was sent or withdrawn. Null for a home message.
  dueAt              DateTime?     @db.Timestamptz(3)
  notes              String?
  consent            Boolean
  /// The form that it was sent from, and how often that form had been changed after a lost reply.
  draftId            String?
  draftRevision      Int           @default(0)
  state              RequestState  @default(sent)
  acknowledgedBy     String?       @db.Uuid
  acknowledgedAt     DateTime?     @db.Timestamptz(3)
  /// The acknowledging teacher's answer to a home message.
  reply              String?
  completedBy        String?       @db.Uuid
  completedAt        DateTime?     @db.Timestamptz(3)
  withdrawnAt        DateTime?     @db.Timestamptz(3)
  /// Set with withdrawnAt when the server closed the request, and not its sender.
  cancelReason       CancelReason?
  /// True from the withdrawal of a dose that might still be given until a teacher confirms that it will not be.
  awaitsConfirmation Boolean       @default(false)
  confirmedBy        String?       @db.Uuid
  confirmedAt        DateTime?     @db.Timestamptz(3)
  createdAt          DateTime      @db.Timestamptz(3)
  updatedAt          DateTime      @db.Timestamptz(3)

  class         Class          @relation(fields: [classId], references: [id], onDelete: Cascade)
  child         Child?         @relation(fields: [childId], references: [id], onDelete: Cascade)
  parent        User?          @relation("sender", fields: [parentId], references: [id], onDelete: Cascade)
  acknowledger  User?          @relation("acknowledger", fields: [acknowledgedBy], references: [id], onDelete: SetNull)
  completer     User?          @relation("completer", fields: [completedBy], references: [id], onDelete: SetNull)
  confirmer     User?          @relation("confirmer", fields: [confirmedBy], references: [id], onDelete: SetNull)
  notifications Notification[]

  @@index([classId, createdAt, id])
  @@index([childId, type, parentId])
  @@index([childId, date])
  @@index([parentId, state])
  @@index([acknowledgedBy])
  @@index([completedBy])
  @@index([confirmedBy])
}

model Submission {
  id        String   @id @default(uuid()) @db.Uuid
  /// Null once the post is erased: the recording stays with its family.
  postId    String?  @db.Uuid
  childId   String   @db.Uuid
  parentId  String   @db.Uuid
  mediaId   String   @unique @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  post   Post? @relation(fields: [postId], references: [id], onDelete: SetNull)
  child  Child @relation(fields: [childId], references: [id], onDelete: Restrict)
  parent User  @relation(fields: [parentId], references: [id], onDelete: Restrict)
  media  Media @relation(fields: [mediaId], references: [id], onDelete: Cascade)

  @@index([postId])
  @@index([childId])
  @@index([parentId])
}
