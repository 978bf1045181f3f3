import { couldBeName, namesStaff, readNameCell, readNaming } from './child-name.ts';
import type { ColumnUse, Table } from './columns.ts';
import { startFamily, type Entry, type Family } from './families.ts';
import { readLines } from './free-lines.ts';
import { joinGuardianRows } from './guardian-rows.ts';
import { cutAtNumbers, cutPhoneCell, hasPhone } from './numbers.ts';
import { heedNote, isOutsider, labelledEntries, relativesIn, verdictOnRow, verdictUnder } from './remarks.ts';
import { cellAt, filledCells, isDitto, type SheetRow } from './sheet.ts';
import { namesInCell } from './siblings.ts';

// One Korean name with at most a namesake's mark, or words in another script.
const PLAIN_NAME =
  /^(?:[가-힣]{2,5}(?:\w|\((?:.|[A-Za-z]+)\))?|[^\P{L}가-힣](?:[^\P{L}가-힣]|[\p{M} '’.-])+)$/u;

function entriesIn(cell: string, use: ColumnUse, line: number): Entry[] {
  if (!/\d/.test(cell)) return [];
  if (use === 'phones' || use === 'mobiles') {
    const entries = labelledEntries(cutPhoneCell(cell), line);
    return use === 'phones' ? entries : entries.filter(({ number }) => number.problem !== 'not_mobile');
  }
  const entries = labelledEntries(cutAtNumbers(cell), line);
  if (use === 'unknown')
    return entries.filter(
      ({ number }) => number.phone || number.problem === 'digits_lost' || number.input.startsWith('01'),
    );
  // Without its zero, a number in such a column is more likely a pupil's id than a phone.
  const dialled = entries.filter(({ number }) => /^[0+]/.test(number.input));
  return dialled.map((entry) => ({ ...entry, leftOut: entry.leftOut ?? 'other_column' }));
}

/** A row's numbers, each with whose it is and what the row's other cells say against it. */
function entriesOf(row: SheetRow, { uses, headings, guardians }: Table): Entry[] {
  const entries = row.cells.flatMap((cell, column) =>
    entriesIn(cell, uses[column] ?? 'unknown', row.line).map((entry) => {
      const { label = '', group = '' } = headings[column] ?? {};
      const about = guardians.filter((other) => uses[other] !== 'phones' || !hasPhone(cellAt(row, other)));
      const nearest = about.toSorted((a, b) => Math.abs(a - column + 0.5) - Math.abs(b - column + 0.5));
      const [relative] = [label, group, ...nearest.map((other) => cellAt(row, other))].flatMap(relativesIn);
      const relation = cellAt(
        row,
        nearest.find((other) => headings[other]?.label.includes('관계')),
      );
      const leftOut = entry.leftOut ?? (isOutsider(relation) ? 'other_column' : undefined);
      return { ...entry, relative: entry.relative ?? relative, leftOut };
    }),
  );
  for (const [column, cell] of row.cells.entries()) {
    const label = headings[column]?.label ?? '';
    if (verdictUnder(label, cell) === 'do_not_contact') heedNote(`${label} 연락 금지`, entries);
    else if (!hasPhone(cell)) heedNote(uses[column] === 'phones' ? `${label} ${cell}` : cell, entries);
  }
  return entries;
}

function classOf(row: SheetRow, table: Table): string | undefined {
  const [grade, name] = [cellAt(row, table.grade), cellAt(row, table.className)];
  if (name === '') return undefined;
  return grade === '' ? name : `${grade.replace('학년', '')}-${name.replace(/(?<=\d)반$/, '')}`;
}

function familyOf(row: SheetRow, table: Table, cellName: string | null): Family {
  const [name = null, ...siblings] = cellName === null ? [] : namesInCell(cellName);
  const nameCell = cellAt(row, table.child);
  const unsure = table.unsure || (name ? !PLAIN_NAME.test(name) : nameCell.length > 4);
  const hasLeft = row.cells.some(
    (cell, column) => verdictUnder(table.headings[column]?.label ?? '', cell) === 'left',
  );
  return {
    ...startFamily(row.line, filledCells(row).join(' · '), name, unsure),
    siblings,
    leftOut: hasLeft ? 'left' : verdictOnRow(row.cells),
    mark: name?.endsWith(')') ? undefined : /\(([^()]{1,8})\)$/.exec(nameCell)?.[1],
    tags: [table.gender, table.index, table.id].map((column) => cellAt(row, column)),
  };
}

function childNameIn(row: SheetRow, table: Table): string | null {
  if (table.child === undefined) return null;
  const given = cutAtNumbers(cellAt(row, table.child)).words.join(' ');
  const surname = cellAt(row, table.surname);
  return readNameCell(/[가-힣]/.test(surname) ? surname + given : `${given} ${surname}`);
}

/** A further guardian of the child above: under a merged or repeated name, or with no name or index of its own. */
function continues(row: SheetRow, above: SheetRow, family: Family, table: Table): boolean {
  const [name, index] = [cellAt(row, table.child), cellAt(row, table.index)];
  if (isDitto(name)) return true;
  if (table.child === undefined || row.line !== above.line + 1) return false;
  if (name !== '') return isDitto(index) && name === cellAt(above, table.child);
  if (index !== '' && !isDitto(index)) return false;
  // Where the names were left blank, this would make one child of the class, with no name for Join to check.
  if (family.childName === null) return isDitto(index);
  return cellAt(above, table.index) !== '' || table.guardians.some((column) => cellAt(row, column) !== '');
}

/** A word processor does not quote a cell with two lines, so its second number starts a line of its own. */
function runsOn(row: SheetRow, above: SheetRow, table: Table): boolean {
  const { words, numbers } = cutAtNumbers(cellAt(row, 0));
  const brokeOff = above.cells.length - 1;
  if (numbers.length === 0 || row.line !== above.line + 1 || table.uses[0] === 'phones') return false;
  if (table.uses[brokeOff] !== 'phones' || !hasPhone(cellAt(above, brokeOff))) return false;
  const { names, related } = readNaming(words.join(' '));
  return names.length === 0 && (related || (row.cells.length > 1 && brokeOff < table.uses.length - 1));
}

/** Reads the rows under one header. */
export function readTable(sheetRows: SheetRow[], table: Table): Family[] {
  const families: Family[] = [];
  let above: SheetRow | undefined;
  let current: Family | undefined;
  let className: string | undefined;
  const firstRows = new Map<Family, SheetRow>();
  for (const sheetRow of sheetRows) {
    const written = { ...sheetRow, cells: sheetRow.cells.slice(table.start, table.end) };
    const [first, second] = filledCells(written);
    if (first === undefined) continue;
    if (current && above && runsOn(written, above, table)) {
      current.entries.push(
        ...written.cells.flatMap((cell, i) => entriesIn(cell, i === 0 ? 'phones' : 'ignored', written.line)),
      );
      above = { ...above, line: written.line };
      continue;
    }
    // A line added below the table in another form, such as "정도윤 엄마 010-…".
    if (second === undefined && written.cells[0] === first && table.uses[0] !== 'phones' && hasPhone(first)) {
      families.push(...readLines([written]));
      current = undefined;
      continue;
    }

    const cells = written.cells.map((cell, column) => (isDitto(cell) ? (above?.cells[column] ?? '') : cell));
    const row = { ...written, cells };
    const name = childNameIn(row, table);
    const staff =
      (table.uses[cells.indexOf(first)] !== 'ignored' && namesStaff(first)) ||
      namesStaff(cellAt(row, table.child));
    const leftOut = row.leftOut ?? (staff ? 'staff' : undefined);
    const entries = entriesOf(row, table);
    // A class is often named on its first row only.
    className = classOf(row, table) ?? className;

    if (!current || !above || staff || !continues(written, above, current, table)) {
      const isChild = entries.length > 0 || (name !== null && !leftOut && couldBeName(name));
      current = isChild ? familyOf(row, table, staff ? null : name) : undefined;
      if (current) {
        current.className = className ?? row.className;
        families.push(current);
        firstRows.set(current, row);
      }
    } else if (cellAt(written, table.child) === '' && table.index === undefined) {
      // With no index to go by, the blank could also be a name that was forgotten.
      current.unsure = true;
    }
    current?.entries.push(...entries.map((entry) => ({ ...entry, leftOut: leftOut ?? entry.leftOut })));
    above = row;
  }
  const joined = joinGuardianRows(firstRows, table);
  return families.filter((family) => !joined.has(family));
}
