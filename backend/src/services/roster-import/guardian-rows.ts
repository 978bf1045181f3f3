import { groupBy } from '../../lib/group.ts';
import type { Table } from './columns.ts';
import type { Family } from './families.ts';
import { cellAt, type SheetRow } from './sheet.ts';

const MOST_GUARDIANS = 4;

/**
 * In a table with a row for each guardian, moves the numbers of a child's later rows to the first, and gives the
 * families that this emptied. Two rows of one name are one child if the child's number says so. Without such a
 * number they are only if repeated names are the rule in this table, and the rows are for different relatives.
 */
export function joinGuardianRows(rows: Map<Family, SheetRow>, table: Table): Set<Family> {
  const named = [...rows].filter(([{ childName }]) => childName !== null);
  const namesakes = groupBy(named, ([{ className, childName, mark }]) => [className, childName, mark].join());
  const repeats = named.length - namesakes.size;
  const repeatsAreUsual = repeats * 4 >= named.length && (table.index === undefined || repeats > 1);

  const emptied = new Set<Family>();
  for (const group of namesakes.values()) {
    for (const [at, [family, row]] of group.entries()) {
      for (const [earlier, earlierRow] of group.slice(Math.max(0, at - MOST_GUARDIANS), at).reverse()) {
        const agrees = (column?: number): boolean => cellAt(row, column) === cellAt(earlierRow, column);
        if (emptied.has(earlier) || ![table.id, table.gender, table.birthday].every(agrees)) continue;
        const isCertain = [table.id, table.index ?? table.birthday].some(
          (column) => cellAt(row, column) && agrees(column),
        );
        const relatives = [...earlier.entries, ...family.entries].map(({ relative }) => relative);
        const areOthers = relatives.every(Boolean)
          ? new Set(relatives).size === relatives.length
          : repeats > 1 && relatives.length === 2 && !table.guardians.every(agrees);
        if (!isCertain && !(repeatsAreUsual && areOthers)) continue;
        earlier.entries.push(...family.entries);
        earlier.leftOut ??= family.leftOut;
        earlier.unsure ||= !isCertain;
        earlier.text += ` / ${family.text}`;
        emptied.add(family);
        break;
      }
    }
  }
  return emptied;
}
