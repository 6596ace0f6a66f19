/** Where the log goes. A full disk or a stalled reader costs log lines, and never the service. */

export type LogStream = { write: (line: string) => void };

const BATCH_MS = 50;
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;

/** Pino's own destination retries a failed write for ever when the process exits. */
export function stdoutLogStream(): LogStream {
  let batch = '';
  const flush = (): void => {
    if (batch !== '' && process.stdout.writableLength < MAX_BACKLOG_BYTES) {
      process.stdout.write(batch);
    }
    batch = '';
  };
  // Node keeps standard output usable after an error, so the log resumes once there is room.
  process.stdout.on('error', () => undefined);
  process.on('exit', flush);
  return {
    write: line => {
      if (batch === '') {
        setTimeout(flush, BATCH_MS).unref();
      }
      batch += line;
    },
  };
}
