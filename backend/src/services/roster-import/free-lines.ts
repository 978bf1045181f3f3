import { senderOf, withoutSender } from './chat.ts';
import { couldBeName, isFullName, namesStaff, readNaming, type Naming } from './child-name.ts';
import { classIn } from './classes.ts';
import { startFamily, type Entry, type Family } from './families.ts';
import { cutAtNumbers, type NumberedText } from './numbers.ts';
import { labelledEntries, verdictOnRow } from './remarks.ts';
import { isDitto, type SheetRow } from './sheet.ts';
import { areSiblings } from './siblings.ts';
import { CHILDREN, FIXED_LINES, PHONES, RELATIONS, RELATIVES } from './vocabulary.ts';

interface Line extends NumberedText {
  row: SheetRow;
  text: string;
  /** What each of `words` says. */
  namings: Naming[];
  /** Follows the line above with no blank line or change of sender between. */
  adjacent: boolean;
  /** In a chat, who wrote it. */
  sender?: string;
}

/** What a heading such as "보호자 학생 연락처 집전화" says of the lines below it. */
interface Layout {
  /** Where two names are beside a number, whose comes first. */
  first?: 'child' | 'guardian';
  /** The names may all be guardians'. */
  ofGuardians: boolean;
  homePhones: boolean;
}

const LONGEST_HEADING = 200;
const WORD_BEFORE_RELATION = new RegExp(`^\\s*(?!${RELATIONS})[가-힣]{2} ?(?:${RELATIONS}|맘)`);
const HOME_HEADING = new RegExp(`(?<![\\p{L}])(?:${FIXED_LINES})`, 'iu');
const PHONE_HEADING = new RegExp(PHONES, 'i');
const GUARDIAN_FIRST = new RegExp(
  `^(?:(?!${CHILDREN}).)*(?:${RELATIONS}|parent|guardian).+(?:${CHILDREN})`,
  'i',
);

const CHILD_FIRST = new RegExp(`(?:${CHILDREN}|이름|성명|name).+(?:${RELATIONS}|parent|guardian)`, 'i');
const GUARDIANS_NAMES = new RegExp(`^(?!.*(?:${CHILDREN})).*(?:${RELATIONS}) ?(?:명|이름|성[명함])`, 'i');

function layoutUnder(heading: string): Layout {
  const childFirst = CHILD_FIRST.test(heading) ? 'child' : undefined;
  const first = GUARDIAN_FIRST.test(heading) ? 'guardian' : childFirst;
  return {
    first,
    ofGuardians: !first && GUARDIANS_NAMES.test(heading),
    homePhones: HOME_HEADING.test(heading),
  };
}

function toLine(row: SheetRow, above: Line | undefined): Line {
  const text = row.cells.join('\t').trim();
  const message = withoutSender(text);
  const { words, numbers } = cutAtNumbers(message);
  // A bracket right after a number is about that number: "010-…(엄마) 이서연 010-…".
  const namings = words.map((part, i) =>
    readNaming(i > 0 && i < numbers.length ? part.replace(/^ ?\([^)]*\)/, '') : part, {
      leadsNumber: i === 0 && numbers.length > 0,
    }),
  );
  const sender = senderOf(text) ?? above?.sender;
  const adjacent = sender === above?.sender && above?.row.line === row.line - 1;
  return { row, text, words, numbers, namings, adjacent, sender };
}

function isNamed(line: Line): boolean {
  return line.namings.some((naming) => naming.names.length > 0);
}

/** True when every child is on a line of their own, above lines such as "이수진(모) 010-…". */
function listsGuardiansBelow(lines: Line[]): boolean {
  const content = lines.filter((line) => line.numbers.length > 0 || loneName(line));
  const children = content.filter(loneName).length;
  const guardians = content.filter((line) => !loneName(line) && line.namings[0]?.eitherWay).length;
  return !!loneName(content[0]) && children + guardians === content.length && guardians <= 3 * children;
}

/** A child's name on a line of its own, as opposed to a title or chatter. */
function loneName(line: Line | undefined): string | undefined {
  const [naming] = line?.numbers.length === 0 && !line.row.leftOut ? line.namings : [];
  const name = naming?.names[0];
  if (!line || !name || namesStaff(line.text)) return undefined;
  // A chat is full of short words that are nobody's name.
  if (line.sender && (naming.unsure || !(naming.related || isFullName(name)))) return undefined;
  const numbered = /^\d{1,3}[.)번\s]/.test(line.text) && !naming.unsure && couldBeName(name);
  const words = line.words.join('').match(/\p{L}+/gu) ?? [];
  const alone = words.join(' ') === name && /^(?:[A-Z]\S+(?: [A-Z]\S+)?|[가-힣]{2})$/.test(name);
  // "민준맘", as a shared contact is headed.
  const contact = naming.related && words.filter((word) => word !== '이름').length <= 2;
  return numbered || alone || contact || (isFullName(name.slice(0, 3)) && words.length <= 4)
    ? name
    : undefined;
}

/** True when names are on lines of their own, each above its numbers. */
function isStacked(lines: Line[]): boolean {
  const content = lines.filter((line) => line.numbers.length > 0 || loneName(line));
  const inline = content.filter((line) => line.numbers.length > 0 && isNamed(line)).length;
  // "Number, name, number, name" would tie every number to the wrong child.
  const numbersFirst = !loneName(content[0]) && loneName(content.at(-1)) !== undefined;
  return !numbersFirst && content.filter(loneName).length > inline;
}

function childIn(naming: Naming | undefined, layout: Layout): string | null {
  return naming?.names.at(layout.first === 'guardian' ? -1 : 0) ?? null;
}

function isUnsure(naming: Naming | undefined, { first, ofGuardians }: Layout): boolean {
  if (!naming || naming.names.length === 0 || first) return false;
  return naming.unsure || naming.eitherWay || (ofGuardians && !naming.related);
}

function familyOn({ row, text, words }: Line, name: string | null, unsure = false): Family {
  const [before = '', after = ''] = words.join(' ').split(name ?? '\n');
  return {
    ...startFamily(row.line, text, name, unsure),
    leftOut: verdictOnRow(words),
    className: classIn(before) ?? row.className,
    mark: /^\s?\(?([남여])(?![가-힣])/.exec(after)?.[1],
    tags: [/^\d{1,3}(?=[.)번\s])/.exec(before)?.[0] ?? ''],
  };
}

/** The children of one line. A name between two numbers starts another child, unless it is a guardian's. */
function familiesOn(line: Line, layout: Layout): Family[] {
  const { row, namings } = line;
  const entries = labelledEntries(line, row.line).map((entry): Entry =>
    layout.homePhones && entry.number.problem === 'not_mobile'
      ? { ...entry, leftOut: 'other_column' }
      : entry,
  );
  const namesFollow = namings[0]?.names.length === 0 && isNamed(line);
  const families: Family[] = [];
  let current: Family | undefined;
  let width = 0;
  for (const [i, entry] of entries.entries()) {
    const naming = namings[namesFollow ? i + 1 : i];
    const name = childIn(naming, layout);
    // In "김민준 이영희 010-… 김철수 010-…" the lone second name is the other guardian's.
    const guardian = !namesFollow && (naming?.nameCount ?? 0) < width && naming?.related === false;
    const another = name !== null && name !== current?.childName && !guardian;
    if (!current || (namesFollow ? current.childName !== null : another)) {
      current = familyOn(line, name, isUnsure(naming, layout));
      if (naming && !layout.first && (areSiblings(naming.names) || line.text.includes('쌍둥이')))
        current.siblings = naming.names.slice(1);
      families.push(current);
      width = naming?.nameCount ?? 0;
    }
    current.childName ??= name;
    current.unsure ||= guardian && name !== null;
    current.entries.push(entry);
  }
  // "김민준 010-… 이영희 010-…" could as well be one child, and a name left over could be the real one.
  const leftOver = !namesFollow && (namings.at(-1)?.names.some((name) => isFullName(name)) ?? false);
  if (families.length === 2 || leftOver) for (const family of families) family.unsure = true;
  // With no name at all, nothing ties the numbers of a line to one child.
  if (current && !isNamed(line) && !namings.some((naming) => naming.related)) {
    return entries.map((entry) => ({ ...familyOn(line, null), entries: [entry] }));
  }
  return families;
}

function belongsAbove(line: Line, above: Family, stacked: boolean): boolean {
  if (isDitto(line.row.cells.find(Boolean) ?? '')) return true;
  if (isNamed(line) || above.childName === null || /^\d{1,3}[.)번]\s/.test(line.text)) return false;
  // A word before "엄마" may be a name that was not recognised.
  if (WORD_BEFORE_RELATION.test(line.words[0] ?? '')) return false;
  if (line.namings.some((naming) => naming.related))
    return (
      line.adjacent &&
      ![RELATIVES.mother, RELATIVES.father].some(
        (parent) => parent.test(above.text) && parent.test(line.text),
      )
    );
  if (line.sender) return line.adjacent && above.entries.length === 0;
  return stacked && (above.entries.length === 0 || (line.adjacent && above.entries.length < 2));
}

/** Reads lines that have no header: typed, numbered, or pasted from a chat. */
export function readLines(rows: SheetRow[]): Family[] {
  const lines: Line[] = [];
  for (const row of rows) lines.push(toLine(row, lines.at(-1)));
  const stacked = isStacked(lines);
  const guardiansBelow = listsGuardiansBelow(lines);
  const families: Family[] = [];
  let layout: Layout = layoutUnder('');
  let open: Family | undefined;
  for (const [i, line] of lines.entries()) {
    const name = loneName(line);
    if (line.numbers.length === 0) {
      const isHeading =
        line.text.length <= LONGEST_HEADING &&
        (PHONE_HEADING.test(line.text) || GUARDIANS_NAMES.test(line.text));
      // A chat message asks for things in an order that nobody need keep.
      if (!name && isHeading && !line.sender) layout = layoutUnder(line.text);
      // "엄마: 이영희" between a child's name and number keeps that child open.
      if (name || !line.namings[0]?.related) open = undefined;
      if (!name) continue;
      const family = familyOn(line, name, line.namings[0]?.unsure);
      families.push(family);
      // After a run of names, a number could be any of theirs.
      if (!(line.adjacent && loneName(lines[i - 1]))) open = family;
      continue;
    }

    const found = familiesOn(line, layout);
    const leftOut = line.row.leftOut ?? (namesStaff(line.words.join(' ')) ? 'staff' : undefined);
    if (leftOut) {
      for (const entry of found.flatMap((family) => family.entries)) entry.leftOut = leftOut;
      families.push(
        ...found.map((family) => (leftOut === 'staff' ? { ...family, childName: null } : family)),
      );
      open = undefined;
    } else if (open && (guardiansBelow || belongsAbove(line, open, stacked))) {
      // Under "김민준 010-…", "어머니 이수진 010-…" may as well be another family.
      const namesGuardian = line.namings.some(({ nameCount }) => nameCount > 0);
      if (namesGuardian && !stacked && !guardiansBelow && open.entries.length > 0) {
        open.unsure = true;
        open.text += ` / ${line.text}`;
      }
      open.entries.push(...found.flatMap((family) => family.entries));
    } else {
      families.push(...found);
      open = found.at(-1);
    }
  }
  return families;
}
