/** File systems take 255 bytes. This leaves room for the extension and a copy's number. */
const LONGEST_STEM_BYTES = 240;

export function splitExtension(name: string): { stem: string; extension: string } {
  const extension = /\.\w{1,5}$/.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** The nearest name that every file system takes, and that cannot lead out of its folder. */
export function safeFileName(name: string): string {
  const { stem, extension } = splitExtension(name);
  const letters = [...stem.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_').replace(/^[.\s]+/, '')];
  while (new TextEncoder().encode(letters.join('')).length > LONGEST_STEM_BYTES) letters.pop();
  return (letters.join('').trimEnd() || '_') + extension;
}

/** "notice.pdf", or "notice (2).pdf" where that is taken, so that a save never replaces a file. */
export function unusedFileName(name: string, taken: string[]): string {
  const comparable = (text: string): string => text.normalize().toLowerCase();
  const used = new Set(taken.map(comparable));
  const { stem, extension } = splitExtension(name);
  let candidate = name;
  for (let copy = 2; used.has(comparable(candidate)); copy++) candidate = `${stem} (${copy})${extension}`;
  return candidate;
}
