// KakaoTalk's copied and exported messages. The sender is a contact, so that name is never the child's.
const SENDER =
  /^\[[^\]]{1,40}\] ?\[[^\]]{0,6}\d:\d\d[^\]]{0,6}\]|^(?:20\d\d|[A-Z][a-z]+ \d)[^:]{4,24}\d:\d\d(?: ?[AP]M)?[,\s][^:]{1,40} :|^20[\d: -]{17},"[^"]{1,40}",/;
const MAC_EXPORT = 'Date,User,Message';

export function withoutSender(line: string): string {
  return line.replace(SENDER, '');
}

/** What tells the sender of a message from the others, if the line starts one. */
export function senderOf(line: string): string | undefined {
  return SENDER.exec(line)?.[0].replace(/\d|오[전후]|[AP]M/g, '');
}

/** A chat has no columns, although "이름, 연락처 남겨 주세요" looks like a header. */
export function isChat(lines: string[]): boolean {
  // A form's answers can start with a time and a quoted name too, so a Mac's export is known by its header.
  return lines[0] === MAC_EXPORT || lines.some((line) => SENDER.test(line) && !/^[\d: -]+,"/.test(line));
}
