import { isFullName } from './child-name.ts';
import { cutAtNumbers } from './numbers.ts';
import { filledCells, isDitto, type SheetRow } from './sheet.ts';
import {
  CHILDREN,
  EMERGENCY,
  FIXED_LINES,
  MOBILES,
  OUTSIDERS,
  PHONES,
  RELATIONS,
  SHORT_RELATIONS,
  STAFF,
} from './vocabulary.ts';

/** `outsider`: staff, an academy, a helper. */
type Owner = 'child' | 'guardian' | 'emergency' | 'outsider';
type Kind = 'name' | 'surname' | 'phone' | 'fixed_line' | 'index' | 'relation' | 'other';

/** What a header says of its column. "어머니" has an owner and no kind; "연락처" a kind and no owner. */
export interface Heading {
  label: string;
  /** The heading above this one, which spans several columns. */
  group?: string;
  owner?: Owner;
  kind?: Kind;
  mobile: boolean;
}

const OWNERS: [Owner, RegExp][] = [
  // Whoever fills in a form is a guardian.
  [
    'guardian',
    /^(?:\d\. )?(?:작성자|응답자|신청자) ?(?:성[명함]|이름|연락처|전화|휴대)|^your (?:full )?name/,
  ],
  ['outsider', new RegExp(`${STAFF}|${OUTSIDERS}`)],
  [
    'guardian',
    new RegExp(
      `${RELATIONS}|contact.?name|(?<![a-z가-힣])(?:${SHORT_RELATIONS})(?:(?![a-z가-힣])|의|이름|성[명함]|명|번호|name|${PHONES})`,
    ),
  ],
  ['emergency', new RegExp(EMERGENCY)],
  [
    'child',
    new RegExp(
      `^[남여]?(?:${CHILDREN}|본인)(?:(?![가-힣]| 수)|[의명]|정보|번호|${PHONES})|(?:${CHILDREN})[의 ]*(?:이름|성[명함])|(?:${CHILDREN})(?:['’]s)? (?:full |first )?name|name of (?:the |your )?(?:${CHILDREN})`,
    ),
  ],
];
const KINDS: [Kind, RegExp][] = [
  ['relation', /관계|relation|^구분$/],
  [
    'other',
    /주소|메일|생년|생일|주민|학번|차량|계좌|우편|직업|형제|자매|영어|영문|한자|여부|동의|mail|address|birth|\bid\b/,
  ],
  ['fixed_line', new RegExp(`^(?!.*(?:${MOBILES}))(?=.*(?<![a-z]|어린이)(?:${FIXED_LINES}))`)],
  ['phone', new RegExp(`${PHONES}|contact(?!.*name)`)],
  [
    'other',
    /비고|메모|특이|사항|성별|나이|연령|학년|학급|학교|기관|^반|반 ?(?:명|이름)|note|memo|remark|comment|gender|class|school|nick|middle|user/,
  ],
  ['surname', /^성$|^(?:\S+ )?(?:last|family|sur) ?name$/],
  ['name', new RegExp(`이름|성명|성함|name|(?:${CHILDREN}|${RELATIONS})명`)],
  ['index', /번호|^(?:순번?|연번|번|순서|no\.?|#)$|number/],
];
const LONGEST_LABEL = 80;

function labelOf(cell: string): string {
  return (
    cell
      .toLowerCase()
      // A form's question may carry an example: "연락처 (예: 010-0000-0000)".
      .replace(/\(?(?<![a-z가-힣])(?:예시?|ex|e\.g\.)\s*[:).].*/s, '')
      .replace(/[\s_]+/g, ' ')
      .replace(/(?<=(?:^| )[가-힣]) (?=[가-힣](?: |$))/g, '')
      .trim()
  );
}

export function readHeading(cell: string): Heading {
  const label = isDitto(cell) || cell.length > LONGEST_LABEL ? '' : labelOf(cell);
  const owner = OWNERS.find(([, pattern]) => pattern.test(label))?.[0];
  const kind = KINDS.find(([, pattern]) => pattern.test(label))?.[0];
  return { label, owner, kind, mobile: new RegExp(MOBILES).test(label) };
}

function isKnown(heading: Heading): boolean {
  return heading.owner !== undefined || heading.kind !== undefined;
}

export function namesChild({ owner, kind }: Heading): boolean {
  return kind === 'name' ? owner === undefined || owner === 'child' : owner === 'child' && !kind;
}

/** A row's headings, unless it holds data: a number, a child's name, or "연락처 없음". */
function headingsOf(row: SheetRow | undefined): Heading[] | undefined {
  if (!row || row.cells.some((cell) => /^0?10\D?\d{4}|없음/.test(cell))) return undefined;
  const headings = row.cells.map(readHeading);
  const [first] = headings.filter((heading) => heading.label !== '');
  if (!first || /^\d+$/.test(first.label) || (isFullName(first.label) && !isKnown(first))) return undefined;
  return headings.some(({ label }) => cutAtNumbers(label).numbers.length > 0) ? undefined : headings;
}

/** Joins a row of groups, such as 보호자, each spanning to the next, with the row of headings below it. */
function underGroups(groups: Heading[], headings: Heading[]): Heading[] {
  let group: Heading | undefined;
  return Array.from({ length: Math.max(groups.length, headings.length) }, (_, column) => {
    const [above, below = readHeading('')] = [groups[column], headings[column]];
    if (above?.label) group = above;
    if (!below.label) return above ?? below;
    const owner =
      new RegExp(STAFF).test(group?.label ?? '') || /[\d:]{2}|:/.test(group?.label ?? '')
        ? undefined
        : group?.owner;
    // Under 보호자 or 연락처, "부" and "1" take their kind from above.
    const kind = below.kind ?? (group?.kind === 'name' || group?.kind === 'phone' ? group.kind : undefined);
    return { ...below, group: group?.label, owner: below.owner ?? owner, kind };
  });
}

function withRowAbove(above: SheetRow | undefined, headings: Heading[]): Heading[] | undefined {
  const groups = headingsOf(above);
  if (!above || !groups?.some(isKnown)) return undefined;
  const titled =
    filledCells(above).length === 1 && above.cells.findIndex(Boolean) <= headings.findIndex(isKnown);
  const joined = underGroups(groups, headings);
  // A title such as "학부모 연락처" must not turn the children's names into guardians'.
  return titled || (headings.some(namesChild) && !joined.some(namesChild)) ? undefined : joined;
}

function isSubheader(headings: Heading[], above: Heading[]): boolean {
  const labelled = headings.filter((heading) => heading.label !== '');
  const underName = headings[above.findIndex((heading) => heading.kind === 'name' && namesChild(heading))];
  return !underName?.label && labelled.filter(isKnown).length * 2 > labelled.length;
}

function isHeader(headings: Heading[], needsChild: boolean): boolean {
  if (headings.filter(isKnown).length < 2) return false;
  const reachable = headings.some(
    ({ kind, owner }) => kind === 'phone' || kind === 'index' || owner === 'guardian',
  );
  if (headings.some(namesChild)) return reachable;
  return !needsChild && headings.some(({ kind }) => kind === 'phone');
}

/** How many of a row's cells are known headings, or 0 when it is no header. */
export function headerScore(row: SheetRow): number {
  const headings = headingsOf(row);
  return headings && isHeader(headings, false) ? headings.filter(isKnown).length : 0;
}

/** The header that starts at `rows[at]`, if one does. It may take up to three rows. */
export function findHeader(
  rows: SheetRow[],
  at: number,
  insideTable: boolean,
): { headings: Heading[]; height: number } | undefined {
  const own = headingsOf(rows[at]);
  if (!own || !isHeader(own, insideTable)) return undefined;
  let headings = withRowAbove(rows[at - 1], own) ?? own;
  let height = 1;
  for (; height < 3; height += 1) {
    const below = headingsOf(rows[at + height]);
    if (!below || !isSubheader(below, headings)) break;
    headings = underGroups(headings, below);
  }
  return { headings, height };
}
