import type { ListPreview } from '@school-family/contract';

export const phone = (n: number) => `+82102000${String(n).padStart(4, '0')}`;

export function listOf(rows: [string | null, ...number[]][], rest: Partial<ListPreview> = {}): ListPreview {
  return {
    rows: rows.map(([childName, ...numbers]) => ({ childName, phones: numbers.map(phone) })),
    sources: rows.map((_, i) => ({ line: i + 1, text: '', unsure: false })),
    standings: [],
    changes: { rows: [], missing: [] },
    problems: [],
    leftOut: [],
    ...rest,
  };
}
