// Reads a provider's JSON, where one odd record must not lose the rest.
import type { z } from 'zod';

export function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

export function readableRecords<Record>(
  records: unknown[],
  schema: z.ZodType<Record>
): Record[] {
  return records.flatMap(record => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
}
