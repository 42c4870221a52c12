import { z } from "zod";
import { browserPolicy } from "../plugins/browserPolicy";
import { policyPage } from "../policyPage";
import type { Api } from "./api";

const Appearance = z.object({
  theme: z
    .enum(["light", "dark"])
    .optional()
    .describe("By default, the device's"),
});

export async function policyRoutes(api: Api): Promise<void> {
  await api.register(browserPolicy, {
    allow: { styleSrc: ["'unsafe-inline'"], imgSrc: ["data:"] },
  });
  api.get(
    "/policy",
    {
      schema: {
        summary: "The privacy policy, as HTML",
        querystring: Appearance,
      },
    },
    ({ query }, reply) => {
      reply
        .type("text/html; charset=utf-8")
        .header("cache-control", "public, max-age=3600");
      return policyPage(query.theme);
    },
  );
}
