import type { Language } from '@school-family/contract';
import { nameForSms } from '../../lib/sms-name.ts';
import type { LaneName } from './lanes.ts';
import type { DueText } from './waiting.ts';

const CLASSES_NAMED = 3;

const en = {
  notice: 'You have an unread notice.',
  homeMessage: 'You have an unread message from a family.',
  urgent: 'Urgent notice. Please read it now.',
  // Even the word "medication" says something about a child's health on a lock screen.
  medication: "A family's request is waiting for you to acknowledge it.",
  bundle: (count: number) => `You have ${count} unread messages.`,
  moreClasses: (count: number) => ` and ${count} more`,
};

const ko: typeof en = {
  notice: '읽지 않은 알림장이 있습니다.',
  homeMessage: '가정에서 보낸 메시지를 확인해 주세요.',
  urgent: '긴급 알림장입니다. 지금 확인해 주세요.',
  medication: '보호자의 요청이 확인을 기다리고 있습니다.',
  bundle: (count) => `읽지 않은 알림이 ${count}건 있습니다.`,
  moreClasses: (count) => ` 외 ${count}개 반`,
};

const wordings: Record<Language, typeof en> = { en, ko };

/** The class, a fixed sentence and a link. Nothing else that anyone typed goes into a text. */
export function composeText(publicUrl: string, lane: LaneName, rows: DueText): string {
  const [{ language, postId, targetId }] = rows;
  const words = wordings[language];
  const classes = [...new Set(rows.map((row) => nameForSms(row.className)))];
  const others = classes.length > CLASSES_NAMED ? words.moreClasses(classes.length - CLASSES_NAMED) : '';
  const from = `[${classes.slice(0, CLASSES_NAMED).join(', ')}${others}]`;

  const subjects = new Set(rows.map((row) => row.targetId)).size;
  if (subjects > 1) return `${from} ${words.bundle(subjects)}\n${publicUrl}/app/inbox`;
  const sentence = lane === 'unread' ? words[postId ? 'notice' : 'homeMessage'] : words[lane];
  return `${from} ${sentence}\n${publicUrl}/app/${postId ? 'posts' : 'requests'}/${targetId}`;
}
