import { couldBeName, isFullName } from './child-name.ts';

/** The names in a cell that holds twins, as "강하율, 강하람", "강하율·하람" or "Liam & Noah Kim" do. */
export function namesInCell(cell: string): string[] {
  const listed = cell
    .replace(/\(쌍둥이:? ?([가-힣]{2,3})\)$/, ',$1')
    .replace(/(?<=^[가-힣]{2,3})[와과] /, ',');
  const korean = listed.split(/\s*(?:[,/·ㆍᆞ&+\s]|및)+\s*/);
  const [first = ''] = korean;
  const surname = isFullName(first) ? first.slice(0, -2) : '';
  const isSibling = (name: string): boolean =>
    new RegExp(`^(?:${surname})?[가-힣]{2}$`).test(name) && couldBeName(name);
  // With only spaces between them, short words are one foreign name, or a name and a note.
  const isList = /[^가-힣 ]|및/.test(listed) || korean.every(isFullName);
  if (isList && /^[가-힣]+$/.test(first) && korean.every(isSibling))
    return korean.map((name) => surname + name.slice(-2));

  // A comma separates two names only where they end alike, since "Evans, Ruby" is one.
  const foreign = cell.replace(/( \S+), (?=\S+\1$)/, '$1 & ').split(/ (?:&|and) /);
  const shared = foreign.at(-1)?.replace(/^\S+/, '');
  return foreign.map((name) => (name.includes(' ') ? name : name + shared));
}

/** On a line, two names are more often a child and a parent. Siblings' names differ in one syllable. */
export function areSiblings([first = '', ...others]: string[]): boolean {
  const isAlike = (name: string): boolean =>
    name.length === first.length &&
    Array.from(name).filter((syllable, i) => syllable !== first[i]).length === 1;
  return others.length > 0 && others.every(isAlike);
}
