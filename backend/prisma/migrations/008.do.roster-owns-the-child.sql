-- A child exists from the moment that they are listed, with one name for teachers and one for the family.
-- Every id here is derived, because this runs again when an old backup is restored and the journal names them.

ALTER TYPE "TextState" ADD VALUE 'unconfirmed';
ALTER TABLE "Invitation" ADD COLUMN "checkWaived" BOOLEAN NOT NULL DEFAULT false;
ALTER TABLE "FormerGuardian" ADD COLUMN "barred" BOOLEAN NOT NULL DEFAULT false;
UPDATE "FormerGuardian" SET barred = "removedByTeacher";

ALTER TABLE "Child"
  ADD COLUMN "tag" TEXT,
  ADD COLUMN "listTag" TEXT,
  ADD COLUMN "unnamed" BOOLEAN NOT NULL DEFAULT false,
  ADD COLUMN "formerNames" TEXT[] DEFAULT ARRAY[]::TEXT[],
  ADD COLUMN "homeName" TEXT,
  ADD COLUMN "maybeSameAs" UUID;
CREATE INDEX "Child_maybeSameAs_idx" ON "Child"("maybeSameAs");
ALTER TABLE "Child" ADD CONSTRAINT "Child_maybeSameAs_fkey" FOREIGN KEY ("maybeSameAs") REFERENCES "Child"("id")
  ON DELETE SET NULL ON UPDATE CASCADE;

-- The family keeps the name as it is. Teachers get back the one that they listed, unless the name still ends in it.
UPDATE "Child" k SET "homeName" = name, name = coalesce((
  SELECT CASE WHEN right(k.name, length(i."childName")) = i."childName" THEN k.name ELSE i."childName" END
  FROM "Invitation" i WHERE i."childId" = k.id AND i."childName" IS NOT NULL
  ORDER BY right(k.name, length(i."childName")) = i."childName" DESC, i."createdAt" DESC, i.id LIMIT 1), name);

-- A family that nobody had joined was only invitations.
INSERT INTO "Child" (id, "classId", name, unnamed, "createdAt", "removedAt")
SELECT id, "classId", coalesce(name, '010-****-' || digits), name IS NULL, "createdAt", "removedAt" FROM (
  SELECT "familyId" AS id, "classId", min("createdAt") AS "createdAt",
    (array_remove(array_agg(coalesce("childName", "formerName") ORDER BY "childName" IS NULL, "createdAt" DESC, id), NULL))[1] AS name,
    coalesce(right(min("listedPhone"), 4), '****') AS digits,
    CASE WHEN bool_and(state = 'revoked') THEN coalesce(max("endedAt"), now()) END AS "removedAt"
  FROM "Invitation" WHERE role = 'parent' AND "childId" IS NULL GROUP BY "familyId", "classId") family
ON CONFLICT DO NOTHING;
UPDATE "Invitation" SET "childId" = "familyId" WHERE role = 'parent' AND "childId" IS NULL;

UPDATE "Child" SET "removedAt" = NULL
WHERE "removedAt" IS NOT NULL AND id IN (SELECT "childId" FROM "Invitation" WHERE state = 'pending');

UPDATE "Child" k SET "formerNames" = former.names FROM (
  SELECT "childId", array_agg(DISTINCT spelling) AS names
  FROM "Invitation" JOIN "Child" ON "Child".id = "childId", unnest(ARRAY["childName", "formerName"]) spelling
  WHERE spelling <> "Child".name GROUP BY "childId") former
WHERE k.id = former."childId";

-- Namesakes get a guardian's last four digits, or a count where those do not tell them apart.
WITH listed AS (
  SELECT id, "classId", "createdAt", "removedAt" IS NULL AS present,
    lower(regexp_replace(normalize(name, NFKC), '\s', '', 'g')) AS folded,
    (SELECT right(i."listedPhone", 4) FROM "Invitation" i WHERE i."childId" = k.id AND NOT k.unnamed
      ORDER BY i.state = 'revoked', i."createdAt", i."listedPhone" LIMIT 1) AS digits
  FROM "Child" k
), tagged AS (
  SELECT id, count(*) FILTER (WHERE present) OVER namesakes - present::int AS rivals,
    CASE WHEN count(digits) OVER (PARTITION BY "classId", folded, digits) = 1 THEN digits
      ELSE (row_number() OVER (namesakes ORDER BY "createdAt", id))::text END AS tag
  FROM listed WINDOW namesakes AS (PARTITION BY "classId", folded)
)
UPDATE "Child" k SET tag = tagged.tag, name = k.name || ' (' || tagged.tag || ')'
FROM tagged WHERE tagged.id = k.id AND rivals > 0;

ALTER TABLE "Invitation" DROP COLUMN "familyId", DROP COLUMN "formerName";
