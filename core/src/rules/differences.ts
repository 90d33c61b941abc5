import { withoutStrayInvisibles } from '../words/text';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function isAlike(held: unknown, wanted: unknown): boolean {
  if (held === wanted) return true;
  // Stored text may hold invisible characters that a request loses on its way in.
  if (typeof held === 'string') return withoutStrayInvisibles(held) === wanted;
  return (
    isRecord(held) &&
    isRecord(wanted) &&
    Object.keys(held).every((key) => isAlike(held[key], wanted[key]))
  );
}

/** Those of `fields` that `wanted` gives another value than `held` has. */
export function differences<T>(
  fields: readonly (keyof T)[],
  held: T,
  wanted: Partial<T>,
): Partial<T> {
  const changed: Partial<T> = {};
  for (const field of fields) {
    if (wanted[field] !== undefined && !isAlike(held[field], wanted[field]))
      changed[field] = wanted[field];
  }
  return changed;
}
