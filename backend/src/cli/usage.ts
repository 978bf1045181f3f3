import type { Config } from '../config/config.ts';
import { groupBy } from '../lib/group.ts';
import { textUsage, type TextUsage } from '../services/texts/usage.service.ts';
import { withServerData } from './database.ts';
import { printable } from './terminal.ts';

type Line = Record<keyof TextUsage, string | number | null>;

/** The class comes last, since Hangul is twice as wide as `padEnd` counts it. */
function format({ month, kind, texts, units, className }: Line): string {
  const cells = [`${month}`.padEnd(7), `${kind}`.padEnd(14), `${texts}`.padStart(7), `${units}`.padStart(7)];
  return printable([...cells, className ?? ''].join('  ')).trimEnd();
}

export async function usage(settings: Config): Promise<void> {
  const rows = await withServerData(settings, textUsage);
  if (rows.length === 0) return console.log('No texts have been sent yet.');
  console.log(format({ month: 'month', kind: 'kind', texts: 'texts', units: 'units', className: 'class' }));
  for (const [month, lines] of groupBy(rows, (row) => row.month)) {
    const sum = (column: 'texts' | 'units'): number => lines.reduce((total, line) => total + line[column], 0);
    const total = { month, kind: 'total', texts: sum('texts'), units: sum('units'), className: null };
    console.log([...lines, total].map(format).join('\n'));
  }
  console.log('\nA text of up to 90 bytes is one unit, and a longer one is three.');
}
