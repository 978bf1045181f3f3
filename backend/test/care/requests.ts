import { api } from '@school-family/contract';
import type { Client } from '../support/client.ts';

export const medication = {
  type: 'medication' as const,
  medicineName: 'Amoxicillin',
  dose: '7.5 ml',
  times: ['13:00'],
  notes: 'Ear infection',
  consent: true,
};
export const homeMessage = { type: 'home' as const, notes: 'Grandmother collects today' };

export function ask(parent: Client, classId: string, childId: string, body: object = medication) {
  return parent.call(api.createRequest, { params: { id: classId }, body: { ...body, childId } as never });
}
