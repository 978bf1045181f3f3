/** Parts the pages in `DocumentContent.text`. */
export const PAGE_BREAK = '\f';

/** An entry of `DocumentContent.pages`: a picture's size, and its first and last byte in the `pages` file. */
export type StoredPage = { width: number; height: number; start: number; end: number };
