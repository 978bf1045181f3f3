import { newRequest, seoulDate, type RequestType } from '@school-family/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** Both kinds of request in one form, so that switching between them loses nothing that was typed. */
export interface RequestDraft {
  type: RequestType;
  childId: string;
  medicineName: string;
  dose: string;
  times: string[];
  date: string;
  notes: string;
  consent: boolean;
}

export type RequestBody = z.output<typeof newRequest>;
export type RequestForm = UseFormReturn<RequestDraft, unknown, RequestBody>;

export function emptyDraft(childId = ''): RequestDraft {
  const date = seoulDate(new Date());
  return {
    type: 'medication',
    childId,
    medicineName: '',
    dose: '',
    times: [''],
    date,
    notes: '',
    consent: false,
  };
}

function fieldsOfType(draft: RequestDraft): z.input<typeof newRequest> {
  const { type, childId, notes } = draft;
  return type === 'medication' ? draft : { type, childId, notes };
}

export const draftSchema = z.transform(fieldsOfType).pipe(newRequest);

export function hasTypedText({ medicineName, dose, times, notes }: Partial<RequestDraft>): boolean {
  return [medicineName, dose, notes, ...(times ?? [])].some((text) => text?.trim());
}
