const COMPOUND_SURNAME = /^(?:남궁|황보|제갈|선우|독고|사공|서문|동방)/;

/** A name without case, spaces or differences of Unicode form. */
export function foldName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');
}

/** The folded answers that count as this name: all of it or, for a Korean name, the given name alone. */
export function acceptedAnswers(name: string): string[] {
  const full = foldName(name);
  // A teacher tells two namesakes apart as "김민준A" or "김민준(2)", which their parents cannot know.
  const korean = /^([가-힣]{2,6})(?:[a-z]|\d+|\(.+\))?$/.exec(full)?.[1];
  if (!korean) return [full];
  const compound = korean.length > 3 && COMPOUND_SURNAME.test(korean);
  const given = korean.slice(compound ? 2 : 1);
  return [...new Set([full, korean, given])];
}

export function nameMatches(answer: string, name: string): boolean {
  // A list made from "민준맘" has the given name alone, and the parent may well answer "김민준".
  const isGivenName = /^[가-힣]{2}$/.test(foldName(name)) && acceptedAnswers(answer).includes(foldName(name));
  return isGivenName || acceptedAnswers(name).includes(foldName(answer));
}
