// Checks that a stored record has the shape that the app will read.

export type Guard = (value: unknown) => boolean;

export const isText: Guard = value => typeof value === 'string';
export const isFlag: Guard = value => typeof value === 'boolean';
export const isNumber: Guard = value => Number.isFinite(value);
export const isTime: Guard = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

export function oneOf(allowed: readonly unknown[]): Guard {
  return value => allowed.includes(value);
}

export function optional(guard: Guard): Guard {
  return value => value === undefined || value === null || guard(value);
}

export function listOf(guard: Guard): Guard {
  return value => Array.isArray(value) && value.every(guard);
}

export function shaped(fields: Record<string, Guard>): Guard {
  const checks = Object.entries(fields);
  return value =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([name, guard]) =>
      guard((value as Record<string, unknown>)[name])
    );
}
