import type {
  FastifyPluginAsync,
  FastifyPluginOptions,
  FastifyTypeProvider,
  RawServerDefault,
} from "fastify";
import type { z } from "zod";
import type { Sendable } from "../../content/JsonText";
import { ErrorReply, HttpError } from "../httpError";

/** Takes each handler's types from its route's zod schemas. */
export interface RouteTypes extends FastifyTypeProvider {
  validator: z.output<this["schema"]>;
  serializer: Sendable<z.output<this["schema"]>>;
}

export type Api = Parameters<
  FastifyPluginAsync<FastifyPluginOptions, RawServerDefault, RouteTypes>
>[0];

/** A route's answer, with the refusals that any route can give. */
export const replies = <Answer extends z.ZodType>(answer: Answer) => ({
  200: answer.describe("The answer"),
  "4xx": ErrorReply.describe("400 names a bad parameter; 404 is an unknown id"),
  503: ErrorReply.describe("Ask again after Retry-After seconds"),
});

export async function orNotFound<Answer>(
  lookup: Promise<Answer | null>,
): Promise<Answer> {
  const answer = await lookup;
  if (answer === null) throw new HttpError(404, "Nothing has that id.");
  return answer;
}
