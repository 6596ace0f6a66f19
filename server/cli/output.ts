/** The commands' output: a line of JSON for each record. */
import { fstatSync, fsyncSync, writeFileSync } from 'node:fs';

const STDOUT = 1;

// JSON escapes most control characters; these too could steer the operator's terminal.
const toLine = (record: object): string =>
  JSON.stringify(record).replace(/[\u007f-\u009f]/g, c => `\\u00${c.charCodeAt(0).toString(16)}`) +
  '\n';

/** Rejects unless all of it was written. `console.log` would ignore a full disk. */
export async function printRecords(records: object[]): Promise<void> {
  const text = records.map(toLine).join('');
  // On a file, `process.stdout` does not notice a write that was cut short.
  if (fstatSync(STDOUT).isFile()) {
    writeFileSync(STDOUT, text);
    fsyncSync(STDOUT);
    return;
  }
  await new Promise<void>((resolve, reject) => {
    process.stdout.on('error', reject);
    process.stdout.write(text, error => {
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    });
  });
}
