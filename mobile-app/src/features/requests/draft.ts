import { newRequest, seoulDate, type FamilyRequest, type RequestType } from '@school-family/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { dosingDays } from './dosing';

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

/** The same dose on the first day after its own that is still to come. Consent is asked for anew. */
export function repeatOf({
  childId,
  medicineName,
  dose,
  times,
  notes,
  date,
  withdrawnAt,
}: FamilyRequest): RequestDraft {
  return {
    ...emptyDraft(childId ?? ''),
    medicineName: medicineName ?? '',
    dose: dose ?? '',
    times,
    notes: notes ?? '',
    // A withdrawn dose was never given, so it may be wanted on its own day.
    date: dosingDays().find((day) => day > date || (day === date && withdrawnAt)) ?? date,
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
