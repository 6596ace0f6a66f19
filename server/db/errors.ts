const hasCode = (error: unknown, code: RegExp): boolean =>
  code.test(String((error as { code?: unknown }).code));

/** Another connection holds the write lock. */
export const isBusy = (error: unknown): boolean => hasCode(error, /^SQLITE_BUSY/);

/** The disk or a lock stopped a write, which changed nothing and can be tried again. */
export const isStorageFailure = (error: unknown): boolean =>
  hasCode(error, /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/);
