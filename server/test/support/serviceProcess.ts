import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import project from "../../../package.json" with { type: "json" };
import { TEST_SETTINGS } from "./service";

const inServer = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

interface Launch {
  command: string[];
  settings: NodeJS.ProcessEnv;
}

const FOR_TESTS: Launch = {
  command: ["--import", "tsx", inServer("src/commands/serve.ts")],
  settings: TEST_SETTINGS,
};

const startFlags = project.scripts.start.match(/--\S+/g) ?? [];
export const AS_IN_PRODUCTION: Launch = {
  command: [...startFlags, inServer("dist/serve.js")],
  settings: { HOST: "127.0.0.1", PORT: "0" },
};

interface Addresses {
  url: string;
  metricsUrl: string;
}

/** The real command, out of reach of the developer's own .env. */
export function spawnService(
  environment: NodeJS.ProcessEnv,
  { command, settings } = FOR_TESTS,
) {
  const child = spawn(process.execPath, command, {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      ...settings,
      LOG_LEVEL: "info",
      METRICS_PORT: "0",
      ...environment,
    },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout
    .setEncoding("utf8")
    .on("data", (text) => (output.stdout += text));
  child.stderr
    .setEncoding("utf8")
    .on("data", (text) => (output.stderr += text));
  const exitCode = once(child, "close").then(() => child.exitCode);
  return { child, output, exitCode };
}

export async function startServiceProcess(
  environment: NodeJS.ProcessEnv,
  launch = FOR_TESTS,
) {
  const { child, output, exitCode } = spawnService(environment, launch);
  const { url, metricsUrl } = await new Promise<Addresses>(
    (resolve, reject) => {
      createInterface(child.stdout).on("line", (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === "Ready") resolve(entry);
      });
      void exitCode.then(() => reject(new Error(output.stderr)));
    },
  );

  /** The value of a metric that has no labels. */
  async function metric(name: string) {
    const page = await (await fetch(`${metricsUrl}/metrics`)).text();
    return Number(new RegExp(`^${name} (.+)$`, "m").exec(page)?.[1]);
  }

  function stop() {
    if (!child.killed) child.kill("SIGTERM");
    return exitCode;
  }

  return { url, metricsUrl, output, metric, stop };
}

export type ServiceProcess = Awaited<ReturnType<typeof startServiceProcess>>;
