// Korean is spaced in many ways ("현장 체험학습", "현장체험 학습"), and particles are joined to words. So a word is found
// wherever its letters follow one another, whatever spaces lie between them.

/** For each word, a LIKE pattern that rules out most texts cheaply, and a regular expression that decides. */
interface Patterns<Each> {
  rough: Each;
  exact: Each;
}

/** A single letter is in nearly every text, so it is taken as part of the word beside it: "소 풍" means "소풍". */
function wordsOf(query: string): string[][] {
  const words: string[][] = [];
  for (const letters of query.split(' ').map((word) => Array.from(word))) {
    const last = words.at(-1);
    if (last && (last.length === 1 || letters.length === 1)) last.push(...letters);
    else if (letters.length > 0) words.push(letters);
  }
  return words;
}

/** A backslash makes punctuation literal, both to LIKE and in a regular expression. */
function literal(letter: string): string {
  return letter.replace(/[!-/:-@[-`{-~]/, '\\$&');
}

function hasNoCase(letter: string): boolean {
  return letter.toLowerCase() === letter.toUpperCase();
}

export function searchPatterns(query: string): Patterns<string[]> {
  const words = wordsOf(query);
  return {
    rough: words.map((letters) => `%${letters.filter(hasNoCase).map(literal).join('%')}%`),
    exact: words.map((letters) => letters.map(literal).join('[\\s\\u00a0\\u200b\\u3000]*')),
  };
}

/** SQL for whether each word is in a post's title, text or documents. It takes the placeholders for `searchPatterns`. */
export function hasEveryWord(post: string, { rough, exact }: Patterns<string>): string {
  const hasWord = (text: string): string => `(${text} LIKE word.rough AND ${text} ~* word.exact)`;
  return `NOT EXISTS (
    SELECT FROM unnest(${rough}, ${exact}) word(rough, exact)
    WHERE (${hasWord(`${post}.title`)} OR ${hasWord(`${post}.body`)} OR EXISTS (
      SELECT FROM "Media" attached JOIN "DocumentContent" content ON content."mediaId" = attached.id
      WHERE attached."postId" = ${post}.id AND attached.type = 'document' AND ${hasWord('content.text')} OFFSET 0
    )) IS NOT TRUE)`;
}
