import type { ClassList } from '@school-family/contract';
import { splitText } from './delimited-text.ts';
import { toClassList, withinLimits } from './families.ts';
import { readSheet } from './read-sheet.ts';
import { isVCard, readVCards } from './vcards.ts';

export function readText(text: string): ClassList {
  const families = isVCard(text)
    ? readVCards(text)
    : readSheet(splitText(text.replace(/^\ufeff/, ''))).families;
  return withinLimits(toClassList(families));
}
