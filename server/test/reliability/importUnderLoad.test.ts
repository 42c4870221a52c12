import { expect, onTestFinished, test } from "vitest";
import { forestLeague, serveForestLeague } from "../support/forestLeague";
import { startServiceProcess } from "../support/serviceProcess";
import { importSheets } from "../support/sheets";
import { ask, startTraffic, until } from "../support/traffic";

const LAST_EDITION = 4;

test("imports under load give two processes only whole replies, and leave no old one cached", async () => {
  const forest = await serveForestLeague();
  onTestFinished(forest.stop);
  const paths = Object.values(forest.paths);
  const readAll = (url) =>
    Promise.all(paths.map(async (path) => (await ask(url, path)).body));

  async function startUnderLoad() {
    const service = await startServiceProcess({
      DATABASE_URL: forest.databaseUrl,
    });
    onTestFinished(service.stop);
    return { service, traffic: startTraffic(service.url, paths) };
  }
  const processes = await Promise.all([startUnderLoad(), startUnderLoad()]);
  await Promise.all(processes.map(({ traffic }) => traffic.flow()));

  const editions = [await readAll(forest.url)];
  for (let edition = 2; edition <= LAST_EDITION; edition++) {
    await importSheets(forest.db, forestLeague(edition));
    await forest.app.contentVersion.refresh();
    const latest = await readAll(forest.url);
    expect(latest).not.toEqual(editions.at(-1));
    editions.push(latest);

    for (const { service } of processes) {
      await until(
        async () => (await service.metric("content_version")) === edition,
      );
      expect(await readAll(service.url)).toEqual(latest);
    }
  }

  const answers = await Promise.all(
    processes.map(({ traffic }) => traffic.stop()),
  );
  const isWhole = ({ path, body }) =>
    editions.some((bodies) => bodies[paths.indexOf(path)] === body);
  expect(answers.flat().filter((answer) => !isWhole(answer))).toEqual([]);
});
