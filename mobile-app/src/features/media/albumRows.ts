import type { AlbumItem } from '@school-family/contract';

export type AlbumRow =
  { kind: 'month'; key: string; postedAt: string } | { kind: 'tiles'; key: string; items: AlbumItem[] };

/** A heading for each month, by the device's calendar, then its items in rows. */
export function albumRows(items: AlbumItem[], columns: number): AlbumRow[] {
  const rows: AlbumRow[] = [];
  let currentMonth = '';
  for (const item of items) {
    const posted = new Date(item.postedAt);
    const month = `${posted.getFullYear()}-${posted.getMonth()}`;
    if (month !== currentMonth) rows.push({ kind: 'month', key: month, postedAt: item.postedAt });
    currentMonth = month;
    const last = rows[rows.length - 1];
    if (last?.kind === 'tiles' && last.items.length < columns) last.items.push(item);
    else rows.push({ kind: 'tiles', key: item.id, items: [item] });
  }
  return rows;
}
