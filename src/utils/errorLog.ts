/** The last few unexpected errors, which go with a support request. */
import { MAX_SUPPORT_ERROR_LENGTH } from '../../protocol/http';
import { observableData } from './Observable';

const KEPT = 5;

/** Oldest first. */
export const errorLog = observableData<string[]>([]);

// One error is often handled in several places on its way up.
const recorded = new WeakSet<Error>();

/** Keeps the kind of error and its stack. The message is left out: it can quote anything. */
export function recordError(error: unknown, screen: string = 'logic'): void {
  let description: string = typeof error;
  if (error instanceof Error) {
    if (recorded.has(error)) {
      return;
    }
    recorded.add(error);
    const [, afterMessage = ''] = error.stack?.split(String(error)) ?? [];
    // Without indents and folders, more frames fit.
    description = error.name + afterMessage.replace(/^ +|[^\s(]*\//gm, '');
  }
  const record = `${new Date().toISOString()} ${screen} ${description}`;
  errorLog.set([...errorLog.value, record.slice(0, MAX_SUPPORT_ERROR_LENGTH)].slice(-KEPT));
}
