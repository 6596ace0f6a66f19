import { readRobotList } from '../../server/devices/robotList';

const [A, B] = ['a1'.repeat(32), '0e'.repeat(32)];
const ROBOTS = [
  { serial: 'SC-0001', secret: A },
  { serial: '0012345', secret: B },
];
const ROWS = `SC-0001,${A}\n0012345,${B}\n`;
const CSV = `serial,secret\n${ROWS}`;
const PRINTED = ROBOTS.map(robot => `${JSON.stringify(robot)}\n`).join('');

const read = file => readRobotList(Buffer.from(file)).map(({ line: _, ...robot }) => robot);
const utf16 = text => Buffer.from(`\ufeff${text}`, 'utf16le');

test.each([
  ['as robots add prints it', PRINTED],
  ['as PowerShell redirects that', utf16(PRINTED.replaceAll('\n', '\r\n'))],
  ['as CSV', CSV],
  ['with no heading or last line end', ROWS.trim()],
  ['with a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
  ['with old Mac line ends', CSV.replaceAll('\n', '\r')],
  ['with semicolons', `sep=;\n${CSV.replaceAll(',', ';')}`],
  ['as Unicode text', utf16(CSV.replaceAll(',', '\t'))],
  ['with every cell quoted', CSV.replace(/[^,\n]+/g, '"$&"')],
  [
    'with spaces and other case',
    CSV.replaceAll(',', ' , ').replace(A, A.toUpperCase()).replace('SC', 'sc'),
  ],
  ['with a title and empty cells', `"Batch 7, line 2",,\n,,\n${CSV.replaceAll('\n', ',\n,,\n')}`],
  ['with Chinese headings', `序列号,密钥\n${ROWS}`],
  [
    'with other columns, in another order',
    `Note;Secret;Serial number\nred, "new";${A};SC-0001\n"two\nlines";${B};0012345\n`,
  ],
  ['twice over', CSV + CSV],
])('a list reads the same %s', (_, file) => {
  expect(read(file)).toEqual(ROBOTS);
});

test.each([
  ['Line 3: The secret must be 64 hex digits', CSV.replace(B, '1.11111E+63')],
  ['Line 3: The secret must be 64 hex digits', CSV.replace(B, B.slice(1))],
  ['Line 3: The serial must be', CSV.replace('0012345', '1.23457E+11')],
  ['Line 4: The serial must be', `${CSV}${A},SC-0003\n`],
  ['Line 4: SC-0001 has another secret on line 2', `${CSV}sc-0001,${B}\n`],
  ['Line 3: A quotation mark is unmatched', CSV.replace(B, `"${B}`)],
  ['Line 1: Expected a CSV row that names', `serial,serial,secret\nSC-0001,SC-0002,${A}\n`],
  ['Line 1: Expected a CSV row that names', `BATCH-7,SC-0001,${A}\n`],
  ['Line 1: Expected a CSV row that names', 'PK\u0003\u0004 a workbook'],
  ['Line 2: Expected a line as "robots add" prints it', PRINTED.slice(0, -5)],
  ['lists no robots', 'serial,secret\n'],
  ['lists no robots', ''],
])('a list is refused with "%s", and no secret', (cause, file) => {
  expect(() => read(file)).toThrow(cause);
  expect(() => read(file)).not.toThrow(/[0-9a-f]{16}/);
});
