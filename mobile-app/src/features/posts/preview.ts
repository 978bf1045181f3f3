import { readableSymbols, type Post } from '@school-family/contract';

const SHORT_NOTICE = { characters: 160, lines: 6 };

/** A post's text for its card: its lines stay apart, without the blank ones between them. */
export function previewOf({ body }: Post): string {
  return readableSymbols(body).replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
}

/** Whether a notice is shown whole on its card, so that a parent can confirm it from there. */
export function fitsOnCard(post: Post): boolean {
  if (post.kind !== 'notice' || post.slip || post.media.length + post.documents.length > 0) return false;
  const text = previewOf(post);
  return text.length <= SHORT_NOTICE.characters && text.split('\n').length <= SHORT_NOTICE.lines;
}
