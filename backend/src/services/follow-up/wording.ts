import { catalogues } from '../../i18n/index.ts';
import { nameForSms } from '../../lib/sms-name.ts';
import type { LaneName } from './lanes.ts';
import type { DueText } from './waiting.ts';

const CLASSES_NAMED = 3;

/** The class, a fixed sentence and a link. Nothing else that anyone typed goes into a text. */
export function composeText(publicUrl: string, lane: LaneName, rows: DueText): string {
  const [{ language, postId, targetId }] = rows;
  const words = catalogues[language].texts;
  const classes = [...new Set(rows.map((row) => nameForSms(row.className)))];
  const others = classes.length > CLASSES_NAMED ? words.moreClasses(classes.length - CLASSES_NAMED) : '';
  const from = `[${classes.slice(0, CLASSES_NAMED).join(', ')}${others}]`;

  const subjects = new Set(rows.map((row) => row.targetId)).size;
  if (subjects > 1) return `${from} ${words.bundle(subjects)}\n${publicUrl}/app/inbox`;
  const sentence = lane === 'unread' ? words[postId ? 'notice' : 'homeMessage'] : words[lane];
  return `${from} ${sentence}\n${publicUrl}/app/${postId ? 'posts' : 'requests'}/${targetId}`;
}
