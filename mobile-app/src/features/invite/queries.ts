import { api, limits, type Invitation, type ListRow } from '@school-family/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshPostsOf } from '@/features/posts/cache';
import { refreshQueries } from '@/features/realtime/refresh';
import { call } from '@/lib/api';
import { classKey } from '@/lib/queries';
import { readAddressBook } from './device/contacts';
import type { AddressBook } from './device/types';
import type { DraftRow } from './draft/draft';
import { asListRow, review, type Comparison } from './draft/review';

const TYPING_PAUSE_MS = 300;

export function useInvitationLink(classId: string): UseQueryResult<{ url: string }> {
  return useQuery({
    queryKey: classKey(classId, 'invitation-link'),
    queryFn: ({ signal }) => call(api.getInvitationLink, { params: { id: classId }, signal }),
  });
}

export function useInvitations(classId: string): UseQueryResult<Invitation[]> {
  return useQuery({
    queryKey: classKey(classId, 'invitations'),
    queryFn: ({ signal }) => call(api.listInvitations, { params: { id: classId }, signal }),
    meta: { refreshOn: ['roster_updated'] },
  });
}

export function useAddressBook(): UseQueryResult<AddressBook> {
  return useQuery({
    queryKey: ['address-book'],
    queryFn: readAddressBook,
    networkMode: 'always',
    gcTime: 0,
    retry: false,
  });
}

type KeyedRow = ListRow & { key: string };

function keyedRows(rows: DraftRow[]): KeyedRow[] {
  return review(rows)
    .map((row) => ({ ...asListRow(row), key: row.key }))
    .filter(({ childName, phones }) => childName !== null || phones.length > 0);
}

async function compare(classId: string, rows: KeyedRow[], signal?: AbortSignal): Promise<Comparison> {
  const count = rows.flatMap(({ phones }) => phones).length;
  if (count === 0 || Math.max(count, rows.length) > limits.rosterNumbers) return { rows: {}, missing: [] };
  const compared = await call(api.compareRoster, { params: { id: classId }, body: { rows }, signal });
  // A row with no valid number was sent only so that its child does not count as missing.
  const entries = rows.flatMap(({ key, phones }, i) => (phones.length > 0 ? [[key, compared.rows[i]]] : []));
  return { rows: Object.fromEntries(entries), missing: compared.missing };
}

export function fetchComparison(classId: string, rows: DraftRow[]): Promise<Comparison> {
  return compare(classId, keyedRows(rows));
}

/** How the rows differ from the roster, asked again whenever typing pauses. */
export function useComparison(classId: string, rows: DraftRow[]): Comparison | undefined {
  const [settled, setSettled] = useState(() => keyedRows(rows));
  useEffect(() => {
    const timer = setTimeout(() => setSettled(keyedRows(rows)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rows]);
  return useQuery({
    queryKey: classKey(classId, 'comparison', settled),
    queryFn: ({ signal }) => compare(classId, settled, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { refreshOn: ['roster_updated'] },
  }).data;
}

/** Does what the socket's event will, so that one's own change shows without it. */
export function rosterChanged(classId: string): void {
  refreshQueries({ type: 'roster_updated', classId, targetId: classId });
  refreshPostsOf(classId);
}
