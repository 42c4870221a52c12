import { readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { API_PLACEHOLDER } from "./exportApp";

export const SCRIPTS = "_expo/static/js";

/** Hosts a web build on a free port, pointed at the given service. */
export async function serveApp(build: string, apiUrl: string) {
  const host = Fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root: build });
  host.get<{ Params: { name: string } }>(
    `/${SCRIPTS}/web/:name`,
    async ({ params }, reply) => {
      const file = join(build, SCRIPTS, "web", basename(params.name));
      reply.type("text/javascript");
      return (await readFile(file, "utf8")).replace(API_PLACEHOLDER, apiUrl);
    },
  );
  host.setNotFoundHandler((_request, reply) =>
    reply.code(200).sendFile("index.html"),
  );
  const url = await host.listen({ host: "127.0.0.1", port: 0 });
  return { url, stop: () => host.close() };
}
