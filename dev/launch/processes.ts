import { fork, type ChildProcess, type ForkOptions } from "node:child_process";
import { once } from "node:events";
import { CommandError } from "@centrespot/server/commands/runCommand";
import { explainDatabaseFault } from "@centrespot/server/db/explainFault";
import { config } from "dotenv";

const STOP_SIGNALS: NodeJS.Signals[] = ["SIGINT", "SIGTERM", "SIGHUP"];
// Ctrl-C reaches the children too, and a second signal would make them complain.
const OWN_EXIT_MS = 500;
const FORCED_EXIT_MS = 5000;
const PARENT_CHECK_MS = 500;

const running = new Set<ChildProcess>();
let isStopping = false;

async function stopAll(exitCode: number, reason?: unknown): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (reason) console.error(reason);
  await Promise.all(
    [...running].map((child) => {
      setTimeout(() => child.kill("SIGTERM"), OWN_EXIT_MS);
      setTimeout(() => child.kill("SIGKILL"), FORCED_EXIT_MS);
      return once(child, "exit");
    }),
  );
  process.exit(exitCode);
}

/** Runs a Node program beside the others. When one of them ends, all do. */
export function startProcess(
  name: string,
  [program, ...args]: [URL, ...string[]],
  { execArgv = [], ...options }: ForkOptions,
): void {
  const child = fork(program, args, {
    ...options,
    execArgv: [
      ...execArgv,
      "--import",
      import.meta.resolve("./stopWithLauncher.js"),
    ],
  });
  running.add(child);
  child.once("exit", (code, signal) => {
    running.delete(child);
    const wasAsked = signal ? STOP_SIGNALS.includes(signal) : code === 0;
    void (wasAsked ? stopAll(0) : stopAll(1, `${name} stopped unexpectedly.`));
  });
}

function stopWhenAsked(): void {
  for (const signal of STOP_SIGNALS) process.on(signal, () => void stopAll(0));
  // npm hands a signal to its shell, which may end without passing it on.
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) void stopAll(0);
  }, PARENT_CHECK_MS).unref();
}

/** Runs a launcher. A fault that the developer can put right gets one line. */
export async function launch(start: () => Promise<void>): Promise<void> {
  config({ quiet: true });
  stopWhenAsked();
  try {
    await start();
  } catch (error) {
    const explanation =
      error instanceof CommandError
        ? error.message
        : explainDatabaseFault(error);
    await stopAll(1, explanation ?? error);
  }
}
