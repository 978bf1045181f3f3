import type { Change } from '../change.ts';
import { saveSlip } from '../slips/slip.service.ts';

const CHILD = 'Minjun';
const CONSENT = {
  prompt: 'May your child come along?',
  type: 'one' as const,
  options: ['Agree', 'Do not agree'],
  required: true,
};

/** In English, which every store's reviewers read. The parent has no number, so cannot sign in. Gives the teacher's id. */
export async function fillSampleClass(change: Change, phone: string, sampleUntil: Date): Promise<string> {
  const { tx, now: createdAt } = change;
  const account = { language: 'en', sampleUntil, createdAt, lastSeenAt: createdAt };
  const teacher = await tx.user.create({ data: { ...account, phone, displayName: 'Sample teacher' } });
  const parent = await tx.user.create({ data: { ...account, displayName: 'Sample parent' } });

  const { id: classId } = await tx.class.create({
    data: { name: 'Sample class', createdBy: teacher.id, createdAt },
  });
  await tx.membership.createMany({
    data: [
      { classId, userId: teacher.id, role: 'teacher', joinedAt: createdAt },
      { classId, userId: parent.id, role: 'parent', joinedAt: createdAt },
    ],
  });
  await tx.child.create({
    data: {
      classId,
      name: CHILD,
      createdAt,
      guardians: { create: { classId, userId: parent.id, createdAt } },
    },
  });

  const notice = await tx.post.create({
    data: {
      classId,
      authorId: teacher.id,
      kind: 'notice',
      title: 'Forest trip on Friday',
      body: 'We leave at 9 and are back by 2. Please pack lunch, water and a hat.',
      wholeClass: true,
      createdAt,
      comments: { create: { authorId: parent.id, body: 'Will you go if it rains?', createdAt } },
    },
  });
  await saveSlip(change, notice, { questions: [CONSENT] });
  return teacher.id;
}
