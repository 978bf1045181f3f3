/// One try at sending a text, for the allowances, /health and the usage report. It holds no number and no wording.
model SentText {
  id        String   @id @db.Uuid
  kind      String
  classId   String?  @db.Uuid
  /// Keyed hashes of the recipient's number, and of the number of the account that caused it. Emptied after two days.
  numberKey String?
  payerKey  String?
  /// Whether the account's own share paid for it, or the common allowance. Null for a sign-in code.
  source    String?
  /// `charged` until the gateway is tried, then `sent`, `failed` or `unconfirmed`.
  outcome   String
  /// What a carrier bills: 1, or 3 for a long message.
  units     Int      @default(0)
  triedAt   DateTime @db.Timestamptz(3)

  class Class? @relation(fields: [classId], references: [id], onDelete: SetNull)

  @@index([triedAt])
  @@index([classId])
}

/// An invitation's text that has not gone out yet. Its id is the `textId` of the invitations that share it.
model InvitationText {
  id           String   @id @db.Uuid
  queuedAt     DateTime @db.Timestamptz(3)
  textDueAt    DateTime @db.Timestamptz(3)
  textFailures Int      @default(0)
  textUnmatched Int     @default(0)
  textIsRepeat Boolean  @default(false)
}

/// The latest sign-in code that one IP address got for a number, and any that is still being sent, as keyed hashes.
model AskedCode {
  phoneKey   String
  addressKey String
  codeHash   String
  expiresAt  DateTime @db.Timestamptz(3)
  /// Set once a wrong code has come from that address.
  missed     Boolean

  number SignInCode @relation(fields: [phoneKey], references: [phoneKey], onDelete: Cascade)

  @@id([phoneKey, addressKey, codeHash])
}
