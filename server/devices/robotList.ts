/** Reads a list of serials and secrets. No message quotes a cell, since any could be a secret. */
import { parse, type CsvError, type Info } from 'csv-parse/sync';
import * as v from 'valibot';
import { Digest, parseJson, Serial } from '../../protocol/fields';
import type { RobotCredentials } from '../../protocol/keys';

export type ListedRobot = RobotCredentials & { line: number };

const SECRET = /[0-9a-f]{64}/i;
const SERIAL_HEADING = /^(robot|device)?(serial(number|no)?|sn)$|^序列号$/;
const SECRET_HEADING = /^(robot|device|factory)?secret(key|hex)?$|^密钥$/;
const PrintedRobot = v.object({ serial: v.string(), secret: v.string() });

export class RobotListError extends Error {
  constructor(line: number, cause: string) {
    super(`Line ${line}: ${cause} Nothing was imported.`);
  }
}

function readJsonLines(text: string): ListedRobot[] {
  return text.split('\n').flatMap((json, index) => {
    const robot = parseJson(PrintedRobot, json);
    if (!robot && json.trim()) {
      throw new RobotListError(index + 1, 'Expected a line as "robots add" prints it.');
    }
    return robot ? [{ ...robot, line: index + 1 }] : [];
  });
}

function readRows(text: string): { record: string[]; info: Info }[] {
  // Other cells can hold any of these as text, but what stands beside a secret is the separator.
  const [, before, after] = /([,;\t|])?[" ]*[0-9a-f]{64}[" ]*([,;\t|])?/i.exec(text) ?? [];
  try {
    return parse(text, {
      delimiter: before ?? after ?? [',', ';', '\t'],
      info: true,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as never;
  } catch (error) {
    throw new RobotListError(Number((error as CsvError).lines), 'A quotation mark is unmatched.');
  }
}

const columnsNamed = (heading: RegExp, cells: string[] = []): number[] =>
  cells.flatMap((cell, n) => (heading.test(cell.toLowerCase().replace(/\P{L}/gu, '')) ? n : []));

const isHeading = (cells: string[]): boolean =>
  [SERIAL_HEADING, SECRET_HEADING].every(heading => columnsNamed(heading, cells).length === 1);

/** Rows above the heading are a title. A list with no heading has two columns: serial, secret. */
function readCsv(text: string): ListedRobot[] {
  const rows = readRows(text);
  const start = rows.find(({ record }) => isHeading(record) || SECRET.test(record.join()));
  const heading = start && isHeading(start.record) ? start.record : undefined;
  if (rows[0] && !heading && (start !== rows[0] || start.record.slice(2).some(Boolean))) {
    const cause = 'Expected a CSV row that names one "serial" and one "secret" column.';
    throw new RobotListError(rows[0].info.lines, cause);
  }
  const [serialAt = 0] = columnsNamed(SERIAL_HEADING, heading);
  const [secretAt = 1] = columnsNamed(SECRET_HEADING, heading);
  // Files that were joined repeat the heading.
  return rows
    .slice(rows.findIndex(row => row === start))
    .filter(({ record }) => record.join() !== heading?.join())
    .map(({ record, info }) => ({
      serial: record[serialAt] ?? '',
      secret: record[secretAt] ?? '',
      line: info.lines,
    }));
}

/** Takes what `robots add` printed, or CSV. Gives each robot once. */
export function readRobotList(bytes: Buffer): ListedRobot[] {
  // Excel's "Unicode Text" and PowerShell's redirection are UTF-16.
  const decoded = new TextDecoder(bytes[0] === 0xff ? 'utf-16le' : 'utf-8').decode(bytes);
  const text = decoded.replace(/\r\n?/g, '\n');
  const robots = new Map<string, ListedRobot>();
  for (const listed of /^\s*[{[]/.test(text) ? readJsonLines(text) : readCsv(text)) {
    const { line } = listed;
    const serial = listed.serial.trim().toUpperCase();
    const secret = listed.secret.trim().toLowerCase();
    if (!v.is(Serial, serial)) {
      throw new RobotListError(line, 'The serial must be 6 to 32 letters, digits or dashes.');
    }
    if (!v.is(Digest, secret)) {
      throw new RobotListError(line, 'The secret must be 64 hex digits, saved as text.');
    }
    const earlier = robots.get(serial);
    if (earlier && earlier.secret !== secret) {
      throw new RobotListError(line, `${serial} has another secret on line ${earlier.line}.`);
    }
    robots.set(serial, { serial, secret, line });
  }
  if (robots.size === 0) {
    throw new Error('The file lists no robots.');
  }
  return [...robots.values()];
}
