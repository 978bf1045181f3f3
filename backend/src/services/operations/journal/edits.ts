import { text, uuid } from '../../../db/columns.ts';
import { sql, type Statement } from '../../../db/sql.ts';
import type { EditedTable } from '../../../gateways/journal/journal.gateway.ts';
import type { Change } from '../../change.ts';
import { kilobytesOf } from '../../write-allowance.ts';
import { seal } from './seal.ts';

const byId = { takes: { id: uuid }, gives: { journalKey: text, content: text } };

type Reader = Statement<{ id: string }, { journalKey: string; content: string }>;

function columnsOf(table: EditedTable, columns: string): Reader {
  return sql({
    ...byId,
    text: ($) => `
      SELECT "journalKey", to_json(chosen)::text AS content
      FROM "${table}", LATERAL (SELECT ${columns}) chosen WHERE id = ${$.id}`,
  });
}

/** Reads the columns of a row that an edit can change, as a JSON object. A post's slip goes with it. */
export const editableContent: Record<EditedTable, Reader> = {
  Post: sql({
    ...byId,
    text: ($) => `
      SELECT "journalKey", ((to_jsonb(p) - '{id,classId,authorId,journalKey,deletedAt,letters}'::text[])
        || jsonb_build_object('slip', to_jsonb(s)))::text AS content
      FROM "Post" p LEFT JOIN "Slip" s ON s."postId" = p.id WHERE id = ${$.id}`,
  }),
  User: columnsOf('User', '"displayName", language, "mutedPushes", "followUpTexts", "textUntilIRead"'),
  Class: columnsOf('Class', 'name, "institutionName"'),
  Child: columnsOf('Child', 'name, tag, unnamed, "formerNames", "homeName"'),
};

/** Call it after changing the row. A restore then writes the row back as it is now. */
export async function journalEdit(change: Change, table: EditedTable, id: string): Promise<void> {
  for (const row of await editableContent[table](change.tx, { id })) {
    const sealed = seal(change.ctx, row, row.content);
    await change.charge(kilobytesOf(sealed));
    change.journal({ kind: 'edited', table, id, sealed });
  }
}
