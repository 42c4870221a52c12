import { LogController, type FastifyServerOptions } from "fastify";
import type { FastifyReply, FastifyRequest } from "fastify";
import { rootCause } from "./httpError";

/** The route's pattern, never its URL: that holds search text and ids. */
function describeRequest({ method, routeOptions }: FastifyRequest) {
  return { method, route: routeOptions.url };
}

/** All but the message, which may quote a search, as a failed query's does. */
function describeError(error: Error) {
  const { name, code, message, stack = "" } = rootCause(error);
  return { type: name, code, message: "", stack: stack.replace(message, "") };
}

class QuietLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    _error: unknown,
    req: FastifyRequest,
    { statusCode, elapsedTime }: FastifyReply,
  ): void {
    req.log.debug({ req, statusCode, elapsedTime }, "Answered");
  }
}

/** The policy page tells fans what is logged, so the two change together. */
export function loggingOptions(level: string) {
  return {
    logger: {
      level,
      serializers: { req: describeRequest, err: describeError },
    },
    logController: new QuietLogController(),
    // Each line stands alone, so no request needs a logger with its id.
    childLoggerFactory: (logger) => logger,
  } satisfies FastifyServerOptions;
}
