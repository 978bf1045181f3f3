import { requestGroups, type FamilyRequest, type RequestGroup } from '@school-family/contract';
import { useEffect, useState } from 'react';

export interface ListedRequest {
  request: FamilyRequest;
  /** The group that it is shown in, which it may since have left. */
  group: RequestGroup;
}

/** Longer than it takes to notice that the list has moved and hold a tap back. */
const SETTLE_MS = 700;

/** A request that has just been closed keeps its place, and any other goes where the server lists it. */
export function keepPlaces(shown: ListedRequest[], requests: FamilyRequest[]): ListedRequest[] {
  const rows = shown.flatMap(({ request: { id }, group }) => {
    const request = requests.find((each) => each.id === id);
    return request && [group, 'closed'].includes(request.group) ? [{ request, group }] : [];
  });
  for (const [index, request] of requests.entries()) {
    if (rows.some((row) => row.request === request)) continue;
    const { group } = request;
    const next = rows.findIndex((row) =>
      row.group === group
        ? row.request.group === group && requests.indexOf(row.request) > index
        : requestGroups.indexOf(row.group) > requestGroups.indexOf(group),
    );
    rows.splice(next < 0 ? rows.length : next, 0, { request, group });
  }
  return rows;
}

interface StillRows {
  rows: ListedRequest[];
  /** Someone else's change has just moved rows, so a tap now may be meant for another child. */
  areMoving: boolean;
  sortAgain: () => void;
}

/** Keeps the teacher's own taps from bringing another child's request under their finger. */
export function useStillRows(requests: FamilyRequest[] | undefined): StillRows {
  const [shown, setShown] = useState(() => ({ requests, rows: keepPlaces([], requests ?? []) }));
  const [moves, setMoves] = useState(0);
  if (shown.requests !== requests) {
    const rows = keepPlaces(shown.rows, requests ?? []);
    setShown({ requests, rows });
    if (shown.rows.some(({ request }, index) => request.id !== rows[index]?.request.id)) setMoves(moves + 1);
  }
  useEffect(() => {
    if (moves === 0) return;
    const timer = setTimeout(() => setMoves(0), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [moves]);
  return {
    rows: shown.rows,
    areMoving: moves > 0,
    sortAgain: () => setShown({ requests, rows: keepPlaces([], requests ?? []) }),
  };
}
