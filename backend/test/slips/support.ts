import { api } from '@school-family/contract';
import type { Client } from '../support/client.ts';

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
