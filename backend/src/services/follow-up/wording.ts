import { firstSpoken, shortPath } from '@school-family/contract';
import { catalogues, type Catalogue } from '../../i18n/index.ts';
import { groupBy } from '../../lib/group.ts';
import { nameForSms } from '../../lib/sms-name.ts';
import { SHORT_TEXT_BYTES, SHORTEST_NAME_BYTES, shortenName, smsBytes } from '../../lib/sms-size.ts';
import type { WaitingRow } from './waiting.ts';

type Worded = Pick<
  WaitingRow,
  'kind' | 'language' | 'className' | 'targetId' | 'postId' | 'subjectId' | 'hasOpenSlip'
>;

function sentenceFor(words: Catalogue['texts'], { kind, postId, hasOpenSlip }: Worded): string {
  if (kind === 'unread') return postId ? words.notice : words.homeMessage;
  return kind === 'reminder' && hasOpenSlip ? words.slip : words[kind];
}

/** The class, a fixed sentence and a link, in one short message. Nothing else that anyone typed goes into it. */
export function composeText(publicUrl: string, rows: [Worded, ...Worded[]]): string {
  const [first] = rows;
  const words = catalogues[firstSpoken([first.language])].texts;
  const subjects = [...groupBy(rows, (row) => row.subjectId).values()];
  const several =
    words.several[first.kind === 'medication' || first.kind === 'dose_cancelled' ? first.kind : 'unread'];
  const message =
    subjects.length > 1
      ? `${several(subjects.length)}\n${publicUrl}/app/inbox`
      : `${sentenceFor(words, first)}\n${publicUrl}${shortPath(first.postId ? 'post' : 'request', first.targetId)}`;

  const classCount = new Set(subjects.map(([row]) => row?.className)).size;
  const others = classCount > 1 ? words.moreClasses(classCount - 1) : '';
  const room = SHORT_TEXT_BYTES - smsBytes(`[${others}] ${message}`);
  // A long PUBLIC_URL can leave too little room, and then the class is not named.
  const name = room >= SHORTEST_NAME_BYTES && shortenName(nameForSms(first.className), room);
  return name ? `[${name}${others}] ${message}` : message;
}
