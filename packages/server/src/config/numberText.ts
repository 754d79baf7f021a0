// Numbers written as text: in a setting, an option or a query.
import { z } from 'zod';

const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** NaN unless the text is a plain decimal. */
export const readDecimal = (text: string): number =>
  DECIMAL.test(text) ? Number(text) : NaN;

export function numberParameter(
  min: number,
  max: number
): z.ZodType<number, string> {
  return z
    .string()
    .describe(`${min} to ${max}`)
    .transform(readDecimal)
    .refine(value => value >= min && value <= max, {
      error: `expected a number from ${min} to ${max}`,
    });
}

export function integerParameter(
  min: number,
  max: number
): z.ZodType<number, string> {
  return numberParameter(min, max).refine(Number.isInteger, {
    error: 'expected a whole number',
  });
}
