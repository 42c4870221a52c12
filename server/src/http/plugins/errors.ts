import { STATUS_CODES } from "node:http";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import plugin from "fastify-plugin";
import { explainDatabaseFault } from "../../db/explainFault";
import { HttpError, rootCause, type ErrorReply } from "../httpError";

export const RETRY_AFTER_SECONDS = 2;

const QUERY_CANCELED = "57014";
const CONFLICT_WITH_REPLICATION = "40001";

function wasCutShort(error: Error): boolean {
  const { code, message } = rootCause(error);
  return (
    code === QUERY_CANCELED ||
    code === CONFLICT_WITH_REPLICATION ||
    // pg's own time-out, for a server that has gone silent, has no code.
    message === "Query read timeout"
  );
}

function refusalFor(err: FastifyError, req: FastifyRequest) {
  const { statusCode = 500, message } = err;
  if (statusCode < 500 || statusCode === 503) return { statusCode, message };
  if (wasCutShort(err)) {
    req.log.warn({ req, err }, "A query was cut short");
    return { statusCode: 503, message: "The database took too long." };
  }
  // The content version's poll logs an outage, once and not for each request.
  if (explainDatabaseFault(err) !== undefined) {
    return { statusCode: 503, message: "The database cannot be reached." };
  }
  req.log.error({ req, err }, "A request failed");
  return { statusCode: 500, message: "The service failed to answer." };
}

export function sendError(
  // The file server's errors bring headers, such as a 416's Content-Range.
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, message } = refusalFor(error, request);
  if (statusCode === 503 && !reply.hasHeader("retry-after")) {
    reply.header("retry-after", RETRY_AFTER_SECONDS);
  }
  reply
    .code(statusCode)
    .headers({ ...error.headers, "cache-control": "no-store" })
    .send({
      statusCode,
      error: STATUS_CODES[statusCode] ?? "Error",
      message,
    } satisfies ErrorReply);
}

export const errors = plugin((app, _options, done) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, "Nothing is at that address. See /docs.");
  });
  done();
});
