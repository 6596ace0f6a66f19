/** Small schemas that records and messages are built from. */
import * as v from 'valibot';

export const integer = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const text = (maxLength: number) => v.pipe(v.string(), v.maxLength(maxLength));

export const Id = v.pipe(
  v.string(),
  v.regex(/^[\w.-]{1,64}$/, 'Expected 1 to 64 letters, digits, dots, dashes or underscores'),
);
export const Serial = v.pipe(
  v.string(),
  v.regex(/^[A-Z0-9-]{6,32}$/, 'Expected 6 to 32 capital letters, digits or dashes'),
);
export const Nonce = v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/, 'Expected 32 hex digits'));
export const Digest = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/, 'Expected 64 hex digits'));
export const Version = v.pipe(
  v.string(),
  v.regex(/^\d{1,5}\.\d{1,5}\.\d{1,5}$/, 'Expected a version such as 1.2.0'),
);
export const Counter = integer(0, 2 ** 31 - 1);
export const Millis = integer(0, Number.MAX_SAFE_INTEGER);
export const Percent = integer(0, 100);
export const Timestamp = v.pipe(v.string(), v.isoTimestamp());

let repairs = 0;

/** Rises whenever a value is repaired, so that a parser can tell a clean message at no cost. */
export const repairCount = (): number => repairs;

type Lenient<T> = v.GenericSchema<unknown, T>;

/**
 * Repairs a value that is missing or does not fit, so that the rest of its message survives.
 * JSON Schema generators still see `schema`, which is what a correct sender sends.
 */
export function lenient<T, R>(
  schema: v.GenericSchema<unknown, T>,
  repair: (value: unknown) => R,
): Lenient<T | R> {
  return v.fallback(schema as Lenient<T | R>, dataset => {
    repairs += 1;
    return repair(dataset?.value);
  }) as Lenient<T | R>;
}

/** Null stands for "not understood". */
export const orNull = <T>(schema: v.GenericSchema<unknown, T>) => lenient(schema, () => null);

/** An optional value that counts as left out when it is not understood. */
export const orAbsent = <T>(schema: v.GenericSchema<unknown, T>) =>
  v.optional(lenient(schema, () => undefined));

/** Text for people to read: cut when too long, and `unreadable` when blank or not text. */
export const displayText = <R extends null | undefined>(maxLength: number, unreadable: R) =>
  lenient(v.pipe(text(maxLength), v.regex(/\S/)), value => {
    const cut = typeof value === 'string' ? value.slice(0, maxLength) : '';
    const whole = cut.replace(/[\ud800-\udbff]$/, '');
    return whole.trim() === '' ? unreadable : whole;
  });

/** A list that loses only its bad entries, and those past `maxLength`. */
export function listOf<T>(entry: v.GenericSchema<unknown, T>, maxLength = 1000): Lenient<T[]> {
  const entries = v.pipe(v.array(lenient(entry, () => undefined)), v.maxLength(maxLength));
  return v.pipe(
    lenient(entries, value => (Array.isArray(value) ? (value as (T | undefined)[]) : [])),
    v.transform(list => list.filter(item => item !== undefined).slice(0, maxLength)),
  );
}

/** Gives a record whose name is unreadable its id as a name. */
export const namedById = <T extends { id: string; name: string | null }>(record: T) => ({
  ...(record as Omit<T, 'name'>),
  name: record.name ?? record.id,
});

/** Null for text that is not JSON or does not fit: both ends ignore what they do not know. */
export function parseJson<S extends v.GenericSchema>(
  schema: S,
  json: string,
): v.InferOutput<S> | null {
  try {
    const parsed = v.safeParse(schema, JSON.parse(json));
    return parsed.success ? parsed.output : null;
  } catch {
    return null;
  }
}
