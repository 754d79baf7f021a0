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

export function orNull(guard: Guard): Guard {
  return value => value === null || guard(value);
}

export function listOf(guard: Guard, fewest = 0): Guard {
  return value =>
    Array.isArray(value) && value.length >= fewest && value.every(guard);
}

export function shaped<Shape>(
  fields: Record<keyof Shape, Guard>
): (value: unknown) => value is Shape {
  const checks = Object.entries<Guard>(fields);
  return (value): value is Shape =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([name, guard]) => guard(Reflect.get(value, name)));
}
