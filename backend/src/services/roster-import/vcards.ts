import { plainDigits } from '@school-family/contract';
import iconv from 'iconv-lite';
import libqp from 'libqp';
import VCard from 'vcf';
import { startFamily, type Family } from './families.ts';
import { readNumber } from './numbers.ts';
import { ListRefusal } from './refusal.ts';
import { LINE_BREAK, MAX_ROWS } from './sheet.ts';

export function isVCard(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

function properties(card: VCard, field: string): VCard.Property[] {
  return [card.data[field] ?? []].flat();
}

function textOf(property: VCard.Property): string {
  const [, { encoding, charset }, , value] = property.toJSON();
  const text = [value ?? ''].flat().join('');
  if (!/quoted-printable/i.test(String(encoding))) return text.replace(/\\(.)/g, '$1');
  return iconv.decode(libqp.decode(text), iconv.encodingExists(String(charset)) ? String(charset) : 'utf8');
}

function readCard(text: string, line: number): Family {
  // The library reads neither vCard 2.1's soft line breaks, which Android writes, nor other line ends.
  const unfolded = text
    .split(LINE_BREAK)
    .join('\r\n')
    .replace(/^[^:\r]*QUOTED-PRINTABLE(?:.*=\r\n)+/gim, (property) => property.replaceAll('=\r\n', ''));
  const card = new VCard().parse(unfolded.replace(/(?<=END:VCARD)[^]*/i, ''));
  const [name] = [...properties(card, 'fn'), ...properties(card, 'n')].map(textOf);
  // A contact's name is shown beside the row, but it is not the child's.
  const family = startFamily(line, name ?? '', null);
  const numbers = properties(card, 'tel').map((tel) =>
    readNumber(plainDigits(textOf(tel)).replace(/^tel:|;.*/g, '')),
  );
  const reachable = numbers.some((number) => number.phone);
  const meant = numbers.filter((number) => !reachable || number.problem !== 'not_mobile');
  family.entries = meant.map((number) => ({ line, number }));
  if (numbers.length === 0)
    family.entries.push({ line, number: { input: family.text, problem: 'no_number' } });
  return family;
}

/** One row for each contact, with all of their mobile numbers. */
export function readVCards(text: string): Family[] {
  const cards = text.split(/(?=BEGIN:VCARD)/i);
  if (cards.length > MAX_ROWS) throw new ListRefusal('list_too_many_numbers');
  let next = 1;
  return cards.flatMap((card) => {
    const line = next;
    next += card.split(LINE_BREAK).length - 1;
    if (card.trim() === '') return [];
    try {
      return [readCard(card, line)];
    } catch {
      const number = { input: 'BEGIN:VCARD', problem: 'unreadable_contact' } as const;
      return [{ ...startFamily(line, '', null), entries: [{ line, number }] }];
    }
  });
}
