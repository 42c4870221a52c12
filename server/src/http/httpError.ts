import { z } from "zod";

export const ErrorReply = z.object({
  statusCode: z.int(),
  error: z.string(),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

/** A refusal whose message is meant for the caller. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export function rootCause(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}
