import { api } from '@school-family/contract';
import type { Client } from '../support/client.ts';
import type { World } from '../support/world.ts';

export const consent = {
  prompt: '현장학습에 동의하십니까?',
  type: 'one' as const,
  options: ['동의', '동의하지 않음'],
};
export const note = { prompt: '비상 연락처', type: 'text' as const, required: false };
export const days = {
  prompt: '가능한 요일',
  type: 'many' as const,
  options: ['월', '화', '수'],
  required: false,
};
export const [AGREE, REFUSE] = [[0], [1]];

export function answer(person: Client, id: string, childId: string, ...values: (number[] | string)[]) {
  return person.call(api.answerSlip, { params: { id, childId }, body: { values } });
}

export async function answersSeenBy(person: Client, id: string) {
  return (await person.call(api.listAnswers, { params: { id } })).children;
}

export async function slipSeenBy(person: Client, id: string) {
  return (await person.call(api.getPost, { params: { id } })).slip;
}

/** A notice with a slip. 김민준 has two guardians, 이서연 has one, and 박하준's family has not joined. */
export async function classWithSlip(world: World, slip: object = { questions: [consent, note] }) {
  const { teacher, classId, params, parents, childIds, post } = await world.classroom('김민준', '이서연');
  const [mother, other] = parents as [Client, Client];
  const [minjun, seoyeon] = childIds as [string, string];
  const father = await world.signIn('민준 아빠');
  await world.enrol(classId, father, { id: minjun });
  const rows = [{ childName: '박하준', phones: [world.newPhone()] }];
  const [invited] = await teacher.call(api.createInvitations, { params, body: { rows } });
  const { id } = await post({ slip });
  return {
    teacher,
    mother,
    father,
    other,
    classId,
    post,
    id,
    minjun,
    seoyeon,
    unjoined: invited!.invitation!.familyId,
  };
}
