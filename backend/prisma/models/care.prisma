enum RequestType {
  medication
  home
}

enum RequestState {
  sent
  acknowledged
  completed
}

model Request {
  id             String       @id @default(uuid()) @db.Uuid
  classId        String       @db.Uuid
  childId        String       @db.Uuid
  parentId       String       @db.Uuid
  type           RequestType
  medicineName   String?
  dose           String?
  times          String[]     @default([])
  /// The dosing day in Seoul, as YYYY-MM-DD.
  date           String
  notes          String?
  consent        Boolean
  state          RequestState @default(sent)
  acknowledgedBy String?      @db.Uuid
  acknowledgedAt DateTime?    @db.Timestamptz(3)
  completedBy    String?      @db.Uuid
  completedAt    DateTime?    @db.Timestamptz(3)
  withdrawnAt    DateTime?    @db.Timestamptz(3)
  createdAt      DateTime     @db.Timestamptz(3)
  updatedAt      DateTime     @db.Timestamptz(3)

  class         Class          @relation(fields: [classId], references: [id], onDelete: Cascade)
  child         Child          @relation(fields: [childId], references: [id], onDelete: Cascade)
  parent        User           @relation("sender", fields: [parentId], references: [id], onDelete: Cascade)
  acknowledger  User?          @relation("acknowledger", fields: [acknowledgedBy], references: [id], onDelete: SetNull)
  completer     User?          @relation("completer", fields: [completedBy], references: [id], onDelete: SetNull)
  notifications Notification[]

  @@index([classId, state, createdAt])
  @@index([childId, type, parentId])
  @@index([parentId, state])
  @@index([acknowledgedBy])
  @@index([completedBy])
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
