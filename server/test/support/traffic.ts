import { once } from "node:events";
import { get, type Agent, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

/** Unlike fetch, sends the path exactly as given and never retries. */
export async function ask(url: string, path: string, agent?: Agent) {
  const [response] = (await once(get(url, { path, agent }), "response")) as [
    IncomingMessage,
  ];
  const { statusCode, headers } = response;
  return { path, statusCode, headers, body: await text(response) };
}

export type Answer = Awaited<ReturnType<typeof ask>>;

let urlsMade = 0;

/** The same question at a URL that no cache has seen. */
export const unseen = (path: string) =>
  `${path}${path.includes("?") ? "&" : "?"}n=${urlsMade++}`;

/** Waits for a state, never for a time. The test's own time-out ends a hang. */
export async function until(isReached: () => boolean | Promise<boolean>) {
  while (!(await isReached())) await sleep(10);
}

/** A client for each path, asking again and again: by turns for a kept answer and a new one. */
export function startTraffic(url: string, paths: string[]) {
  const answers: Answer[] = [];
  let running = true;
  const clients = Promise.all(
    paths.map(async (path) => {
      while (running) {
        answers.push(await ask(url, path));
        answers.push({ ...(await ask(url, unseen(path))), path });
        // An import that runs in this process needs its turns too.
        await sleep(20);
      }
    }),
  );

  /** Lets every client have a few more turns. */
  function flow() {
    const enough = answers.length + paths.length * 6;
    return until(() => answers.length >= enough);
  }

  async function stop() {
    running = false;
    await clients;
    return answers;
  }

  return { flow, stop };
}
