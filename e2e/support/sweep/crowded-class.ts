import { api, limits, type Language } from '@school-family/contract';
import { DAY } from '../../../backend/src/lib/clock.ts';
import { pdf, uploadDocument } from '../../../backend/test/support/documents.ts';
import { upload } from '../../../backend/test/support/media.ts';
import { enrol, uploadPhoto } from '../../../demo/actors.ts';
import { drawPicture } from '../../../demo/pictures.ts';
import type { Scenes } from '../scenes.ts';

export const MATERIAL_URL = 'https://notebook.example/item/7';

// One script for each language, so that a word in the other can only be the app's own.
const WORDS = {
  en: {
    spaced: 'Maximiliana Featherstonehaugh of the Northern Woods ',
    unbroken: 'Wolfeschlegelsteinhausen',
  },
  ko: {
    spaced: '서울특별시립 푸른숲속 해바라기 초등학교 병설유치원 ',
    unbroken: '황금독수리온세상을놀라게하다',
  },
};

/** A class in which every name is as long as it may be, with something on every screen. */
export async function crowdedClass(scenes: Scenes, language: Language) {
  const long = (length: number, style: 'spaced' | 'unbroken' = 'spaced') =>
    ''.padEnd(length, WORDS[language][style]).trim();
  const person = (name: string) => scenes.account(name, scenes.newPhone(), language);
  const teacher = await person(long(limits.displayName));
  const parent = await person(long(limits.displayName, 'unbroken'));
  const other = await person(long(12));
  const invited = await person(long(3));

  const className = long(limits.className);
  const { id: classId } = await teacher.call(api.createClass, {
    body: { name: className, institutionName: long(limits.institutionName) },
  });
  const params = { id: classId };
  const childName = long(limits.childName, 'unbroken');
  const childId = await enrol(teacher, classId, childName, [parent, other]);
  const otherChildId = await enrol(teacher, classId, long(limits.childName), [other]);
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: long(6), phones: [invited.phone] }] },
  });

  const mediaIds = [];
  for (const name of ['walk', 'sea', 'bus'] as const)
    mediaIds.push(await uploadPhoto(teacher, await drawPicture(name)));
  const content = { title: long(limits.postTitle), body: `${long(120)}\n${long(80, 'unbroken')}` };
  const learning = await teacher.call(api.createPost, { params, body: { ...content, kind: 'learning' } });
  const material = await teacher.call(api.createPost, {
    params,
    body: { kind: 'learning', title: long(12), learningContentUrl: MATERIAL_URL },
  });
  const news = await teacher.call(api.createPost, {
    params,
    body: { kind: 'news', body: long(40), mediaIds },
  });
  const paper = await uploadDocument(teacher, pdf([[long(30)], [long(30, 'unbroken')]]), `${long(60)}.pdf`);
  const prompt = long(limits.slip.prompt);
  const options = [long(limits.slip.option), long(limits.slip.option, 'unbroken')];
  const tomorrow = new Date(Date.now() + DAY).toISOString();
  const notice = await teacher.call(api.createPost, {
    params,
    body: {
      ...content,
      kind: 'notice',
      urgent: true,
      audienceChildIds: [childId, otherChildId],
      mediaIds: [paper.id],
      slip: {
        questions: [
          { prompt, type: 'one', options },
          { prompt: long(20), type: 'text' },
        ],
        dueAt: tomorrow,
      },
    },
  });
  for (const [choice, guardian] of [parent, other].entries())
    await guardian.call(api.answerSlip, {
      params: { id: notice.id, childId },
      body: { values: [[choice], long(60, 'unbroken')] },
    });
  await teacher.call(api.createPost, { params, body: { ...content, kind: 'notice', publishAt: tomorrow } });
  const rude = await other.call(api.createComment, {
    params: { id: news.id },
    body: { body: long(60, 'unbroken') },
  });
  await parent.call(api.reportPost, {
    params: { id: news.id },
    body: { reason: 'harmful', note: long(60, 'unbroken'), commentId: rude.id },
  });
  await parent.call(api.markPostRead, { params: { id: notice.id } });
  for (const author of [parent, teacher])
    await author.call(api.createComment, {
      params: { id: notice.id },
      body: { body: long(60, 'unbroken'), childId },
    });
  const request = await parent.call(api.createRequest, {
    params,
    body: {
      type: 'medication',
      childId,
      medicineName: long(40),
      dose: long(20),
      times: ['09:00', '13:30'],
      notes: long(90),
      consent: true,
    },
  });
  await parent.call(api.createRequest, { params, body: { type: 'home', childId, notes: long(90) } });
  await parent.call(api.createSubmission, {
    params: { id: learning.id },
    body: { childId, mediaId: (await upload(parent, 'audio')).id },
  });
  const { receiptId } = await (await person(long(3))).call(api.deleteMe);

  const people = { teacher, parent, invited };
  return { people, classId, className, childName, learning, material, news, notice, request, receiptId };
}
export type CrowdedClass = Awaited<ReturnType<typeof crowdedClass>>;
