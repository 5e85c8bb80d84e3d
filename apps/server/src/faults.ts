export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | undefined)?.code ?? '');
}

/** SQLite calls a write that the system refuses for another reason, such as a quota, an I/O error. */
export function isDiskFault(error: unknown): boolean {
  return /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR\w*|53100)$/.test(codeOf(error));
}

export function isDamagedFile(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error));
}

/** The network's own errors, and PostgreSQL's for a lost connection, a shutdown or a full house. */
const OUTAGE_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300)$/;
/** pg gives these no code. */
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

export function isDatabaseOutage(error: unknown): boolean {
  return OUTAGE_CODE.test(codeOf(error)) || OUTAGE_MESSAGE.test((error as Error)?.message);
}

/** One line for an operator. A failed connection to several addresses has only a code. */
export function reasonOf(error: unknown): string {
  return (error instanceof Error ? error.message || codeOf(error) : String(error)).trim();
}
