import { parseISO } from 'date-fns/parseISO';
import * as yup from 'yup';
import { visibleOnly, withoutStrayInvisibles } from '../words/text';

/** A schema for a value that must be there. */
export type Field<T extends NonNullable<unknown>> = yup.MixedSchema<T>;

/**
 * The base of every field. yup's own string, number and boolean would cast `"2"` or `{}`, and their
 * messages print the value; here a wrong type is refused with the field's sentence.
 */
export function checked<T extends NonNullable<unknown>>(
  accepts: (value: unknown) => value is T,
  message: string,
): Field<T> {
  return yup.mixed<T>(accepts).typeError(message).required(message) as Field<T>;
}

/** Text that is tidied first. `tidy` gives null for text that it cannot read. */
export function tidied(tidy: (typed: string) => string | null, message: string): Field<string> {
  return checked((value) => typeof value === 'string', message).transform((value: unknown) =>
    typeof value === 'string' ? tidy(value) : value,
  );
}

/** Turns a function that names a problem into a yup test. */
export function rule<T>(
  problemWith: (value: T, test: yup.TestContext) => string | null,
): yup.TestConfig<T> {
  return {
    name: 'rule',
    skipAbsent: true,
    test(value, test) {
      const message = problemWith(value, test);
      return message === null || test.createError({ message });
    },
  };
}

/** An object that keeps its own fields only: yup would trip over a key such as `constructor`. */
export function fieldsOf<Shape extends yup.ObjectShape>(
  shape: Shape,
  message = 'Send a JSON object.',
): yup.ObjectSchema<yup.TypeFromShape<Shape, yup.AnyObject>, yup.AnyObject, undefined, 'd'> {
  const names = Object.keys(shape);
  return yup
    .object(shape)
    .transform((value: Record<string, unknown> | null) =>
      typeof value !== 'object' ||
      value === null ||
      Array.isArray(value) ||
      Object.keys(value).every((key) => names.includes(key))
        ? value
        : Object.fromEntries(Object.entries(value).filter(([key]) => names.includes(key))),
    )
    .typeError(message)
    .default(undefined)
    .required(message) as never;
}

// Control characters other than tab and newline, and surrogates without their other half.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;

interface TextRules {
  noun: string;
  max: number;
  /** What to say when it is left empty. Without it, the text is optional. */
  ifEmpty?: string;
  multiline?: boolean;
}

export function codePointCount(value: string): number {
  return Array.from(value).length;
}

export function text({ noun, max, ifEmpty, multiline }: TextRules): Field<string> {
  const tidy = (typed: string): string =>
    withoutStrayInvisibles(
      multiline ? typed.replace(/\r\n?/g, '\n') : typed.replace(/[\t\r\n]+/g, ' '),
    );
  return tidied(tidy, ifEmpty ?? `${noun} must be text.`).test(
    rule((value) => {
      if (ifEmpty && visibleOnly(value).trim() === '') return ifEmpty;
      if (value.length > max && codePointCount(value) > max)
        return `${noun} can be up to ${max} characters.`;
      return UNSTORABLE.test(value)
        ? `${noun} has a hidden control character. Type it again.`
        : null;
    }),
  );
}

export function flag(noun: string): Field<boolean> {
  return checked((value) => typeof value === 'boolean', `${noun} must be on or off.`);
}

export function choice<T extends string | number>(
  options: readonly T[],
  message: string,
): Field<T> {
  return checked((value): value is T => options.includes(value as T), message);
}

export function numberWithin(min: number, max: number, message: string): Field<number> {
  return checked(
    (value): value is number => typeof value === 'number' && value >= min && value <= max,
    message,
  );
}

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Reads a number from a query string, where everything arrives as text. */
export function fromQuery(field: Field<number>): Field<number> {
  return field.transform((value: unknown) =>
    typeof value === 'string' && DECIMAL.test(value.trim()) ? Number(value) : value,
  );
}

const ISO_WITH_OFFSET =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d([.,]\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)$/;

/** An ISO 8601 time with an offset, rewritten in UTC. */
export const instant = tidied((typed) => {
  const spelled = typed.trim().toUpperCase();
  return ISO_WITH_OFFSET.test(spelled) ? parseISO(spelled).toJSON() : null;
}, 'Give a real date and time with its offset, such as 2030-01-31T09:00:00+05:30.');

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** The id in its stored spelling, or null if it is no UUID. */
export function readUuid(value: unknown): string | null {
  return typeof value === 'string' && UUID.test(value) ? value.toLowerCase() : null;
}
