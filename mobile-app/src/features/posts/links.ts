export interface TextPart {
  text: string;
  url?: string;
}

// ASCII only, since Korean puts its particles right after a link: "https://forms.gle/abc에서".
const ADDRESS_LIKE = /[a-z0-9][\w\-.~:/?#@!$&'()*+,;=%]*/gi;
const SCHEME = /https?:\/\/[a-z0-9]/i;
const BARE_ADDRESS = /^(?:www\.[a-z0-9-]+\.[a-z]|(?:[a-z0-9-]+\.)+[a-z]{2,}\/\w)/i;

/** Leaves out the sentence's own punctuation, and a bracket that the link did not open. */
function withoutTail(address: string): string {
  let unopened = address.split(')').length - address.split('(').length;
  let end = address.length;
  while (".,;:!?'(*~".includes(address.charAt(end - 1)) || (address[end - 1] === ')' && unopened-- > 0))
    end--;
  return address.slice(0, end);
}

/** Splits text into plain parts and web links. Nothing but http and https ever becomes a link. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: run, index } of text.matchAll(ADDRESS_LIKE)) {
    const isBare = BARE_ADDRESS.test(run);
    const offset = isBare ? 0 : run.search(SCHEME);
    if (offset < 0) continue;
    const address = withoutTail(run.slice(offset));
    parts.push({ text: text.slice(done, index + offset) });
    parts.push({
      text: address,
      url: isBare ? `https://${address}` : address.replace(/^https?/i, lowerCase),
    });
    done = index + offset + address.length;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}

function lowerCase(text: string): string {
  return text.toLowerCase();
}
