enum MediaType {
  photo
  video
  audio
  document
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

/// An upload, and then the item that it became. Its foreign keys restrict deletion, so that a row can only
/// go through `eraseMedia`, which also removes its files.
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
  /// A document's file name. Null for every other type.
  name        String?
  pageCount   Int        @default(0)
  /// For a copy: the upload whose files it shares. Not a foreign key, since that row may be erased first.
  sourceId    String?    @db.Uuid
  /// Renewed while a server is making a document's pages after its request has been answered.
  busyUntil   DateTime?  @db.Timestamptz(3)
  /// The error code with which that work ended.
  refusal     String?

  owner      User        @relation("owner", fields: [ownerId], references: [id], onDelete: Restrict)
  post       Post?       @relation(fields: [postId], references: [id], onDelete: Restrict)
  avatarOf   User?       @relation("avatar")
  submission Submission?
  content    DocumentContent?

  @@index([postId, position])
  @@index([ownerId, use, type])
  @@index([use, createdAt])
  @@index([sourceId])
}

model DocumentContent {
  mediaId String @id @db.Uuid
  /// Of all pages, with a form feed between two. A file with no pages has its text here too.
  text    String
  /// The same in lower case and without spaces, for search.
  letters String
  /// A `StoredPage` for each page.
  pages   Json

  media Media @relation(fields: [mediaId], references: [id], onDelete: Cascade)
}

/// Files that must still leave storage. Written in the transaction that deletes their Media row.
model MediaErasure {
  mediaId  String  @id @db.Uuid
  sourceId String? @db.Uuid
}
