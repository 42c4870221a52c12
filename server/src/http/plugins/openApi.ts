import swagger from "@fastify/swagger";
import plugin from "fastify-plugin";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../../package.json" with { type: "json" };

/** Describes each later route from its zod schemas. */
export const openApi = plugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Centrespot content service",
        description:
          "Football teams, seasons, matches, highlights and players. Read-only, with no sign-in.",
        version: manifest.version,
      },
    },
    transform: jsonSchemaTransform,
  });
});
