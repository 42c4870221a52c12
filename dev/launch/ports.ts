import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as pause } from "node:timers/promises";
import { CommandError } from "@centrespot/server/commands/runCommand";

const POLL_MS = 150;

export async function requireFreePort(
  port: number,
  setting: string,
): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, "listening").catch(({ code }: NodeJS.ErrnoException) => {
    const remedy =
      code === "EADDRINUSE"
        ? "is in use. Stop what is using it, or set"
        : `cannot be used (${code}). Set`;
    throw new CommandError(
      `Port ${port} ${remedy} ${setting} to another port.`,
    );
  });
  await once(probe.close(), "close");
}

/** Waits for a server that is starting, and returns its first reply. */
export async function firstReplyFrom(url: string | URL): Promise<string> {
  for (;;) {
    const reply = await fetch(url).catch(() => pause(POLL_MS));
    if (reply) return reply.text();
  }
}
