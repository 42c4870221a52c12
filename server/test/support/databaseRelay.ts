import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import pg from "pg";

type State = "up" | "down" | "silent";

/** A TCP relay that takes the database away from its own clients only. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/")
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  let state: State = "up";

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from
      .on("data", (bytes) => state === "up" && to.write(bytes))
      .on("error", () => from.destroy())
      .on("close", () => {
        sockets.delete(from);
        to.destroy();
      });
  }

  const relay = createServer((client) => {
    if (state === "down") return client.destroy();
    const server = connect(target);
    forward(client, server);
    forward(server, client);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");

  /** Silence leaves connections open and loses their bytes. Any other change cuts them. */
  function become(next: State) {
    state = next;
    if (next !== "silent") sockets.forEach((socket) => socket.destroy());
  }

  function close() {
    become("down");
    relay.close();
  }

  const url = new URL(databaseUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", String((relay.address() as AddressInfo).port));
  return { url: url.href, become, close };
}
