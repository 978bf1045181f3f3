import { randomUUID } from 'node:crypto';
import { listOf, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import type { Change } from '../change.ts';

// FOR SHARE keeps each original until the copy has committed, so that their files are never without a row.
const insertCopies = sql({
  takes: { originalIds: listOf(uuid), copyIds: listOf(uuid), now: time },
  text: ($) => `
    WITH pair AS (SELECT * FROM unnest(${$.originalIds}, ${$.copyIds}) AS pair(original, copy)),
    copied AS (
      INSERT INTO "Media" (id, "sourceId", "createdAt", "ownerId", type, state, "mimeType", "sizeBytes",
        width, height, "durationSec", "hasThumb", name, "pageCount")
      SELECT pair.copy, coalesce(f."sourceId", f.id), ${$.now}, f."ownerId", f.type, f.state, f."mimeType", f."sizeBytes",
        f.width, f.height, f."durationSec", f."hasThumb", f.name, f."pageCount"
      FROM pair JOIN "Media" f ON f.id = pair.original FOR SHARE OF f
      RETURNING id)
    INSERT INTO "DocumentContent" ("mediaId", text, letters, pages)
    SELECT pair.copy, content.text, content.letters, content.pages
    FROM copied JOIN pair ON pair.copy = copied.id JOIN "DocumentContent" content ON content."mediaId" = pair.original`,
});

/** Makes an unused upload of each finished item. It shares the item's files. Maps each item's id to its copy's. */
export async function copyMedia({ tx, now }: Change, originalIds: string[]): Promise<Map<string, string>> {
  const copies = new Map<string, string>(originalIds.map((id) => [id, randomUUID()]));
  if (copies.size > 0)
    await insertCopies(tx, { originalIds: [...copies.keys()], copyIds: [...copies.values()], now });
  return copies;
}
