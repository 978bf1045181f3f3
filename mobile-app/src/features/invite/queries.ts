import { api, limits, type ListRow } from '@school-family/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '@/lib/api';
import { classKey, queryClient } from '@/lib/queries';
import type { DraftRow } from './draft/draft';
import { outgoingRows, review, standingKey, type Standings } from './draft/review';

const TYPING_PAUSE_MS = 300;

export function useInvitationLink(classId: string): UseQueryResult<{ url: string }> {
  return useQuery({
    queryKey: classKey(classId, 'invitation-link'),
    queryFn: ({ signal }) => call(api.getInvitationLink, { params: { id: classId }, signal }),
  });
}

async function fetchStandings(classId: string, rows: ListRow[], signal: AbortSignal): Promise<Standings> {
  const count = rows.flatMap(({ phones }) => phones).length;
  if (count === 0 || count > limits.rosterNumbers) return new Map();
  const standings = await call(api.checkInvitations, { params: { id: classId }, body: { rows }, signal });
  return new Map(
    rows.flatMap(({ childName, phones }, row) =>
      phones.map((phone, i) => [standingKey(childName, phone), standings[row]?.[i] ?? 'new'] as const),
    ),
  );
}

function questionAbout(rows: DraftRow[]): string {
  return JSON.stringify(outgoingRows(review(rows)));
}

/** Which numbers are already invited, joined or removed. Sending does not depend on it: the server checks again. */
export function useStandings(classId: string, rows: DraftRow[]): Standings | undefined {
  const [settled, setSettled] = useState(() => questionAbout(rows));
  useEffect(() => {
    const timer = setTimeout(() => setSettled(questionAbout(rows)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rows]);
  return useQuery({
    queryKey: classKey(classId, 'standings', settled),
    queryFn: ({ signal }) => fetchStandings(classId, JSON.parse(settled), signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { refreshOn: ['roster_updated'] },
  }).data;
}

export function refreshClass(classId: string): void {
  void queryClient.invalidateQueries({ queryKey: classKey(classId) });
}
