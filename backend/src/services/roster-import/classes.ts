// A list of the whole school.

import { isFullName, readNaming } from './child-name.ts';
import { cutAtNumbers } from './numbers.ts';
import { saysLeft } from './remarks.ts';
import { filledCells, type SheetRow } from './sheet.ts';

const CLASS_NAME =
  /(?:\d학년 ?)?\d{1,2}반(?![가-힣])|(?<![가-힣])(?!종일|연장|방과후|오전|오후|우리|저희|일반|맞춤)[가-힣]{1,6}반(?![가-힣])/;

/** The class that a title or a line mentions: "햇살반", "1학년 2반". */
export function classIn(text: string): string | undefined {
  return CLASS_NAME.exec(text)?.[0];
}

/** The words and numbers that tell one class from another, without its year or its age group. */
export function partsOfClass(name: string): string {
  const plain = name
    .toLowerCase()
    .replace(/20\d\d(?:학?년도?)?|만? ?\d세|학년|반(?![가-힣])|class|grade/g, ' ');
  // Some classes have no name but their age group.
  return ` ${((plain.trim() || name).match(/\p{L}+|[1-9]\d*/gu) ?? []).join(' ')} `;
}

/** The one of a list's classes, or sheets, that a class's own name means: "1-2" for "1학년 2반". */
export function matchingClass(names: string[], className: string): string | undefined {
  const own = partsOfClass(className);
  const exact = names.filter((name) => partsOfClass(name) === own);
  // "1반" is not the 1 of "1학년 2반".
  const isWithin = (parts: string): boolean =>
    /\p{L}/u.test(parts) ? own.includes(parts) : own.endsWith(parts);
  const [match, another] = exact[0] ? exact : names.filter((name) => isWithin(partsOfClass(name)));
  return another ? undefined : match;
}

/** Gives each row the class of the title above it, and leaves out those under a title such as "전출생". */
export function underTitles(rows: SheetRow[]): SheetRow[] {
  let section: Pick<SheetRow, 'className' | 'leftOut'> = {};
  return rows.map((row) => {
    const [title = '', ...others] = filledCells(row);
    const [className, hasLeft] = [classIn(title), saysLeft(title) && !/^[\d※*]/.test(title)];
    if (
      (className || hasLeft) &&
      others.length <= 1 &&
      cutAtNumbers(row.cells.join(' ')).numbers.length === 0
    ) {
      const namesChild = readNaming(row.cells.join(' ').replace(/담임.*/, '')).names.some(
        (name) => isFullName(name) && !saysLeft(name),
      );
      if (!namesChild)
        section = { className: className ?? section.className, leftOut: hasLeft ? 'left' : undefined };
    }
    return { ...row, className: section.className, leftOut: row.leftOut ?? section.leftOut };
  });
}
