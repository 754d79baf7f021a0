// Checks the value of a command's option.
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

export function parsedBy<Value>(
  schema: z.ZodType<Value>
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues[0].message);
  };
}

/** An unset shell variable must not mean "this folder" or "every address". */
export const notEmpty = parsedBy(z.string().min(1, 'it is empty'));
