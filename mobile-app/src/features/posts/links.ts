export interface TextPart {
  text: string;
  url?: string;
}

const ADDRESS_LIKE =
  /(?:https?:\/\/(?:www\.)?[가-힣][\w가-힣-]*\.(?:한국|[a-z])|[a-z0-9])[\w\-.~:/?#@!$&'()*+,;=%]*/gi;
const SCHEME = /https?:\/\/[a-z0-9가-힣]/i;
const BARE_ADDRESS = /^(?:www\.[a-z0-9-]+\.[a-z]|(?:[a-z0-9-]+\.)+[a-z]{2,}\/[\w@가-힣])/i;
const HAS_PATH = /[^/:][/?#]/;

// Korean can be part of an address ("/wiki/독도"), or the sentence going on with no space ("/form에서").
const KOREAN_STRETCH = /^([가-힣一-鿿]+)([\w\-.~:/?#@!$&'()*+,;=%]*)/;
const PARTICLE = /^(?:[이가은는을를와과의도로에]|에서[는도]?|에[는도]|으로|입니다|이에요|예요)$/;
/** Only the particles that hardly any noun ends in: the 을 of 가을 and the 도 of 독도 have to stay. */
const PARTICLE_AFTER_WORD = /(?:를|에|에서[는도]?|으로|입니다|이에요)$/;
const OPENS_A_WORD = /(?:[/=#@&+_-]|_\()$/;
const UNIT = /^(?:학년|학기|[년월일세반회차주호])/;
const ADDRESS_GOES_ON = /^(?:[\w\-+%]*(?:[/=]|[?&#]\w|\.[a-z]{2,4}\b)|[_+-]$)/i;
const REST_OF_FILE_NAME =
  /^[^\s:]*?\.(?:pdf|hwpx?|docx?|xlsx?|pptx?|zip|jpe?g|png|mp[34]|html?)\b[\w\-.?#&=%]*/i;

function isPartOfAddress(before: string, korean: string, after: string): boolean {
  if (!HAS_PATH.test(before) || PARTICLE.test(korean)) return false;
  if (OPENS_A_WORD.test(before)) return true;
  if (UNIT.test(korean) && /(?:[/=_+-]|[가-힣])\d+$/.test(before)) return true;
  return /[\w?]$/.test(before) && ADDRESS_GOES_ON.test(after);
}

/** Lengthens an address by as much of the text after it as is Korean that belongs to it. */
function withKorean(address: string, rest: string): string {
  const [stretch, korean = '', after = ''] = KOREAN_STRETCH.exec(rest) ?? [];
  const fileName = HAS_PATH.test(address) && !PARTICLE.test(korean) && REST_OF_FILE_NAME.exec(rest);
  if (fileName) return address + fileName[0];
  if (!stretch || !isPartOfAddress(address, korean, after)) return address;
  return withKorean(address + stretch, rest.slice(stretch.length));
}

/** Leaves out the sentence's own punctuation and particle, and a bracket that the link did not open. */
function withoutTail(address: string): string {
  let unopened = address.split(')').length - address.split('(').length;
  let end = address.length;
  while (".,;:!?'(*~".includes(address.charAt(end - 1)) || (address[end - 1] === ')' && unopened-- > 0))
    end--;
  return address.slice(0, end).replace(PARTICLE_AFTER_WORD, '');
}

/** Splits text into plain parts and web links. Nothing but http and https ever becomes a link. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: ascii, index } of text.matchAll(ADDRESS_LIKE)) {
    if (index < done || !/[.:]/.test(ascii)) continue;
    const run = withKorean(ascii, text.slice(index + ascii.length));
    const isBare = BARE_ADDRESS.test(run);
    const offset = isBare ? 0 : ascii.search(SCHEME);
    if (offset < 0) continue;
    const address = withoutTail(run.slice(offset));
    parts.push({ text: text.slice(done, index + offset) });
    parts.push({
      text: address,
      url: isBare ? `https://${address}` : address.replace(/^https?/i, (scheme) => scheme.toLowerCase()),
    });
    done = index + offset + address.length;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}
