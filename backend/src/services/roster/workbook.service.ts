import { firstSpoken, formatPhone, numbersOf, type Language } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { catalogues } from '../../i18n/index.ts';
import { textWorkbook } from '../../lib/text-workbook.ts';
import type { Member } from '../access/callers.ts';
import { getRoster } from './roster.service.ts';

/** The list reader knows its headings, so reading it back changes nothing. */
export async function rosterWorkbook(ctx: Context, teacher: Member, language?: Language): Promise<Buffer> {
  const user = await ctx.prisma.user.findUniqueOrThrow({ where: { id: teacher.userId } });
  const words = catalogues[firstSpoken([language, user.language])].roster;
  const families = (await getRoster(ctx, teacher)).families.filter(({ onRoster }) => onRoster);
  const places = Array.from(
    { length: Math.max(2, ...families.map((one) => numbersOf(one).length)) },
    (_, i) => i,
  );
  return textWorkbook(words.sheet, [
    [words.child, ...places.map((place) => words.number(place + 1)), words.state],
    ...families.map((family) => [
      family.name ?? '',
      ...places.map((place) => formatPhone(numbersOf(family)[place] ?? '')),
      family.members.length > 0 ? words.joined : words.notJoined,
    ]),
  ]);
}
