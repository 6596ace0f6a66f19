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
