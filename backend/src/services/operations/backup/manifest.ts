import { z } from 'zod';

export const manifestSchema = z.object({
  format: z.literal([1, 2]),
  takenAt: z.iso.datetime(),
  /** Every change with a lower number in the journal is in the backup. Format 1 has none. */
  sequence: z.number().int().optional(),
  schemaVersion: z.number().int(),
  journalDir: z.string(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
  /** Media whose own file was gone or damaged by the time the backup came to it. */
  absentMediaIds: z.array(z.uuid()),
  jobs: z.array(z.object({ name: z.string(), data: z.record(z.string(), z.unknown()).nullable() })),
  fileCount: z.number().int(),
});
export type Manifest = z.infer<typeof manifestSchema>;
