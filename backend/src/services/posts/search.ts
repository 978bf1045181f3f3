// Korean is spaced in many ways ("현장 체험학습", "현장체험 학습"), and particles are joined to words. So a word is found
// wherever its letters follow one another, whatever spaces lie between them.

const SPACE = '[\\s\\u00a0\\u200b\\u3000]';

interface Patterns<Each> {
  /** For documents, whose text is stored a second time as `lettersOf` gives it. */
  letters: Each;
  /** For a post's own text: a LIKE pattern that rules out most posts cheaply, and a regular expression that decides. */
  rough: Each;
  exact: Each;
}

export function lettersOf(text: string): string {
  return text.replace(new RegExp(SPACE, 'g'), '').toLowerCase();
}

/** A single letter is in nearly every text, so it is taken as part of the word beside it: "소 풍" means "소풍". */
function wordsOf(query: string): string[][] {
  const words: string[][] = [];
  for (const letters of query.split(' ').map((word) => Array.from(lettersOf(word)))) {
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

/** PostgreSQL lowers ASCII letters several times faster than others, so the rough pattern leaves out such as "é". */
function isQuickToMatch(letter: string): boolean {
  return /[a-z]/.test(letter) || letter === letter.toUpperCase();
}

export function searchPatterns(query: string): Patterns<string[]> {
  const words = wordsOf(query);
  return {
    letters: words.map((letters) => letters.join('')),
    rough: words.map((letters) => `%${letters.filter(isQuickToMatch).map(literal).join('%')}%`),
    exact: words.map((letters) => letters.map(literal).join(`${SPACE}*`)),
  };
}

/** SQL for whether each word is in a post's title, text or documents. It takes the placeholders for `searchPatterns`. */
export function hasEveryWord(post: string, { letters, rough, exact }: Patterns<string>): string {
  const hasWord = (text: string): string =>
    `(lower(${text} COLLATE "C") LIKE word.rough AND ${text} ~* word.exact)`;
  return `NOT EXISTS (
    SELECT FROM unnest(${letters}, ${rough}, ${exact}) word(letters, rough, exact)
    WHERE (${hasWord(`${post}.title`)} OR ${hasWord(`${post}.body`)} OR EXISTS (
      SELECT FROM "Media" attached JOIN "DocumentContent" content ON content."mediaId" = attached.id
      WHERE attached."postId" = ${post}.id AND attached.type = 'document'
        AND strpos(content.letters, word.letters) > 0 OFFSET 0
    )) IS NOT TRUE)`;
}
