import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../../settings";
import { browserPolicy } from "../plugins/browserPolicy";

export async function mediaRoutes(
  app: FastifyInstance,
  { MEDIA_DIR }: Settings,
): Promise<void> {
  if (MEDIA_DIR === undefined) return;
  // An SVG crest that is opened as a page can draw itself, and run no script.
  await app.register(browserPolicy, {
    allow: { styleSrc: ["'unsafe-inline'"], mediaSrc: ["'self'"] },
  });
  await app.register(fastifyStatic, {
    root: MEDIA_DIR,
    prefix: "/media/",
    index: false,
    dotfiles: "ignore",
    maxAge: "1h",
  });
}
