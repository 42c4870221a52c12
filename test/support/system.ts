import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  importPaths,
  type ImportOptions,
} from "@centrespot/server/import/importPaths";
import { startTestService } from "@centrespot/server/test/support/service";
import { withFolder, type Files } from "@centrespot/server/test/support/sheets";
import { writeSample } from "../../dev/sample/writeSample";
import { serveApp } from "./serveApp";

/** A web build and the real service, on an empty database of their own. */
export async function startSystem(build: string, mediaDir?: string) {
  const service = await startTestService({ MEDIA_DIR: mediaDir });
  const host = await serveApp(build, service.url);

  async function importFolder(folder: string, options?: ImportOptions) {
    await importPaths(service.db, [folder], options);
    await service.app.contentVersion.refresh();
  }

  return {
    appUrl: host.url,
    apiUrl: service.url,
    importFolder,
    importSheets: (sheets: Files, options?: ImportOptions) =>
      withFolder(sheets, (folder) => importFolder(folder, options)),
    stop: async () => {
      await host.stop();
      await service.stop();
    },
  };
}

export type System = Awaited<ReturnType<typeof startSystem>>;

/** The same, holding today's sample. */
export async function startSampleSystem(build: string): Promise<System> {
  const folder = await mkdtemp(join(tmpdir(), "centrespot-sample-"));
  const { sheetsDir, mediaDir } = await writeSample(folder, new Date());
  const system = await startSystem(build, mediaDir);

  async function stop() {
    await system.stop();
    await rm(folder, { recursive: true });
  }

  await system.importFolder(sheetsDir).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { ...system, stop };
}
