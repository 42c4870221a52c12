import swagger from "@fastify/swagger";
import plugin from "fastify-plugin";
import { createJsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../../package.json" with { type: "json" };

// zod spells out what an integer and a date are, and the page would make its examples of that.
const transform = createJsonSchemaTransform({
  zodToJsonConfig: {
    override({ jsonSchema: field }) {
      if (field.minimum === Number.MIN_SAFE_INTEGER) delete field.minimum;
      if (field.maximum === Number.MAX_SAFE_INTEGER) delete field.maximum;
      if (field.format) delete field.pattern;
    },
  },
});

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
    transform,
  });
});
