/// Proof of a deletion, and the purge's list of work. Once purged it points at nobody.
model DeletionReceipt {
  id          String    @id @db.Uuid
  /// The account whose rows are still to go. Null for a child, whose rows go at once.
  userId      String?   @unique @db.Uuid
  requestedAt DateTime  @db.Timestamptz(3)
  purgedAt    DateTime? @db.Timestamptz(3)

  user User? @relation(fields: [userId], references: [id], onDelete: SetNull)

  @@index([purgedAt])
}
