enum MediaType {
  photo
  video
  audio
}

enum MediaState {
  initiated
  stored
  ready
}

enum MediaUse {
  post
  avatar
  recording
}

/// An upload, and then the item that it became. Its keys restrict, so that no row goes without its files.
model Media {
  id          String     @id @default(uuid()) @db.Uuid
  ownerId     String     @db.Uuid
  type        MediaType
  state       MediaState @default(initiated)
  /// Null until something claims the upload.
  use         MediaUse?
  mimeType    String
  sizeBytes   Int
  width       Int?
  height      Int?
  durationSec Float?
  hasThumb    Boolean    @default(false)
  postId      String?    @db.Uuid
  position    Int        @default(0)
  createdAt   DateTime   @db.Timestamptz(3)

  owner      User        @relation("owner", fields: [ownerId], references: [id], onDelete: Restrict)
  post       Post?       @relation(fields: [postId], references: [id], onDelete: Restrict)
  avatarOf   User?       @relation("avatar")
  submission Submission?

  @@index([postId, position])
  @@index([ownerId, use, type])
  @@index([use, createdAt])
}

/// Files that must still leave storage. Written in the transaction that deletes their Media row.
model MediaErasure {
  mediaId String @id @db.Uuid
}
