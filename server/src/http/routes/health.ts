import type { FastifyPluginCallbackZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { HttpError } from "../httpError";
import { replies } from "./api";

const Health = z.object({
  status: z.literal("ok"),
  contentVersion: z
    .int()
    .describe("Rises with each import; 0 before the first"),
});

export const healthRoutes: FastifyPluginCallbackZod = (api, _options, done) => {
  api.get(
    "/health",
    {
      config: { rateLimit: false },
      // The default serializer validates each body with zod, which tsc has already checked.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: "Whether this process can reach its database",
        response: replies(Health),
      },
    },
    (_request, reply) => {
      const { reachable, current } = api.contentVersion;
      if (!reachable)
        throw new HttpError(503, "The database cannot be reached.");
      reply
        .header("cache-control", "no-store")
        .send({ status: "ok", contentVersion: current });
    },
  );
  done();
};
