// Korean is spaced in many ways ("현장 체험학습", "현장체험 학습"), and particles are joined to words. So a word is found
// wherever its letters follow one another, whatever spaces lie between them.

/** Posts and documents keep their text a second time in this form. A post's copy is made by the database. */
export function lettersOf(text: string): string {
  return text.replace(/[\s\u200b]/g, '').toLowerCase();
}

/** A single letter is in nearly every text, so it is taken as part of the word beside it: "소 풍" means "소풍". */
export function wordsOf(query: string): string[] {
  const words: string[][] = [];
  for (const letters of query.split(' ').map((word) => Array.from(lettersOf(word)))) {
    const last = words.at(-1);
    if (last && (last.length === 1 || letters.length === 1)) last.push(...letters);
    else if (letters.length > 0) words.push(letters);
  }
  return words.map((letters) => letters.join(''));
}

/** SQL for whether each of `wordsOf` a query is in a post's title, text or documents. */
export function hasEveryWord(post: string, words: string): string {
  return `NOT EXISTS (
    SELECT FROM unnest(${words}) word
    WHERE strpos(${post}.letters, word) = 0 AND NOT EXISTS (
      SELECT FROM "Media" attached JOIN "DocumentContent" content ON content."mediaId" = attached.id
      WHERE attached."postId" = ${post}.id AND attached.name IS NOT NULL AND strpos(content.letters, word) > 0 OFFSET 0))`;
}
