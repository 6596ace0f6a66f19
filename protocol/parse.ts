/** Parses a message and names the fields that did not fit, for the log. */
import * as v from 'valibot';
import { Id, repairCount } from './fields';

export type ParsedMessage<T> = {
  /** Null if a strict field is wrong, the type is unknown, or the text is not JSON. */
  message: T | null;
  type: string | null;
  /** Dotted paths of what was refused or trimmed. They hold no values, so they are safe to log. */
  faults: string[];
};

const MAX_FAULTS = 20;
const WHOLE_MESSAGE = 'message';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Where the parsed value differs from the one sent. Fields that the schema lacks do not count. */
function differences(sent: unknown, parsed: unknown, path: string[]): string[] {
  if (Array.isArray(parsed)) {
    const sentList = sent === undefined ? [] : sent;
    if (!Array.isArray(sentList) || sentList.length !== parsed.length) {
      return [path.join('.')];
    }
    return parsed.flatMap((entry, at) => differences(sentList[at], entry, [...path, `${at}`]));
  }
  if (isObject(sent) && isObject(parsed)) {
    return Object.keys(parsed).flatMap(key => differences(sent[key], parsed[key], [...path, key]));
  }
  return sent === parsed ? [] : [path.join('.')];
}

export function parseMessage<T extends { type: string }>(
  schema: v.GenericSchema<unknown, T>,
  json: string,
): ParsedMessage<T> {
  let sent: unknown;
  try {
    sent = JSON.parse(json);
  } catch {
    return { message: null, type: null, faults: [WHOLE_MESSAGE] };
  }
  const repairsBefore = repairCount();
  const { success, output, issues } = v.safeParse(schema, sent);
  if (success) {
    const faults = repairCount() === repairsBefore ? [] : differences(sent, output, []);
    faults.splice(MAX_FAULTS);
    return { message: output, type: output.type, faults };
  }
  const paths = new Set(issues.map(issue => v.getDotPath(issue) ?? WHOLE_MESSAGE));
  const type = isObject(sent) && v.is(Id, sent.type) ? sent.type : null;
  return { message: null, type, faults: [...paths].slice(0, MAX_FAULTS) };
}
