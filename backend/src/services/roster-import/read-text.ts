import type { ClassList } from '@school-family/contract';
import { isChat } from './chat.ts';
import { splitText } from './delimited-text.ts';
import { toClassList, withinLimits, type Family, type Wanted } from './families.ts';
import { readLines } from './free-lines.ts';
import { readSheet, tidy } from './read-sheet.ts';
import { LINE_BREAK } from './sheet.ts';
import { isVCard, readVCards } from './vcards.ts';

function familiesIn(text: string): Family[] {
  if (isVCard(text)) return readVCards(text);
  const lines = text.split(LINE_BREAK);
  if (isChat(lines)) return readLines(tidy(lines.map((line, i) => ({ line: i + 1, cells: [line] }))));
  return readSheet(splitText(lines)).families;
}

export function readText(text: string, wanted: Wanted = {}): ClassList {
  return withinLimits(toClassList(familiesIn(text.replace(/^\ufeff/, '')), wanted));
}
