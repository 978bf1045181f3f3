/// Proof of a deletion, and the purge's list of work. Once the purge is done, nothing links it to a person.
model DeletionReceipt {
  id          String    @id @db.Uuid
  /// The account whose rows are still to go. Null for a child, whose rows go at once.
  userId      String?   @unique @db.Uuid
  requestedAt DateTime  @db.Timestamptz(3)
  purgedAt    DateTime? @db.Timestamptz(3)

  user User? @relation(fields: [userId], references: [id], onDelete: SetNull)

  @@index([purgedAt])
}

/// Marks the notice with which a teacher told a class's families to download before the teacher's posts go.
model DownloadNotice {
  postId String @id @db.Uuid

  post Post @relation(fields: [postId], references: [id], onDelete: Cascade)
}

enum DownloadState {
  waiting
  sending
  sent
  cut
}

/// A link to a person's data that a browser can fetch by itself. It ends with the sign-in that asked for it.
model Download {
  /// A keyed hash of the id in the link.
  hash          String        @id
  sessionId     String        @db.Uuid
  /// An `ExportScope`.
  scope         Json
  state         DownloadState @default(waiting)
  sentMegabytes Int           @default(0)
  createdAt     DateTime      @db.Timestamptz(3)
  updatedAt     DateTime      @db.Timestamptz(3)

  session Session @relation(fields: [sessionId], references: [id], onDelete: Cascade)

  @@index([sessionId])
}
