import pg from "pg";

const SEE_PREREQUISITES =
  "Check DATABASE_URL, and see the prerequisites in the README.";

const NETWORK_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);
// pg gives these faults of its own no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout (expired|exceeded)|Client has encountered a connection error)/;
const MISSING_PASSWORD = /^SASL: .*password/;

const unreachable = (reason: string) =>
  `Cannot reach PostgreSQL (${reason}). ${SEE_PREREQUISITES}`;
const refusedLogin = (reason: string) =>
  `PostgreSQL refused the login (${reason}). ${SEE_PREREQUISITES}`;

function explainServerReply({ code = "", message }: pg.DatabaseError) {
  if (code.startsWith("28")) return refusedLogin(message);
  if (/^(08|53300|57P)/.test(code)) return unreachable(message);
  if (code === "3D000") {
    const name = /"(.*)"/.exec(message)?.[1] ?? "NAME";
    return `The database does not exist. Create it with "createdb ${name}", then run "npm run migrate".`;
  }
  if (code === "42P01" || code === "42703") {
    return `The database's tables are missing or out of date (${message}). Run "npm run migrate".`;
  }
  if (code === "42501" || code === "25006") {
    return `This PostgreSQL login may not do that (${message}). Check DATABASE_URL.`;
  }
  return undefined;
}

/** One line for a fault in reaching or setting up the database; undefined for any other error. */
export function explainDatabaseFault(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return explainServerReply(error);
  if (!(error instanceof Error)) return undefined;
  const { code = "", syscall } = error as NodeJS.ErrnoException;
  if (NETWORK_CODES.has(code) || syscall === "connect") {
    return unreachable(error.message || code);
  }
  if (LOST_CONNECTION.test(error.message)) return unreachable(error.message);
  if (MISSING_PASSWORD.test(error.message)) {
    return refusedLogin("it needs a password");
  }
  return explainDatabaseFault(error.cause);
}
