import { mkdir, readdir } from "node:fs/promises";
import { Command } from "commander";
import { exportSheets } from "../export/exportSheets";
import { explainFileFault } from "../import/read/findFiles";
import { CommandError, runCommand } from "./runCommand";

// Other sheets there would be overwritten, or imported along with the export.
async function makeEmptyFolder(folder: string): Promise<void> {
  const names = await mkdir(folder, { recursive: true })
    .then(() => readdir(folder))
    .catch((error: unknown) => {
      throw new CommandError(`${folder}: ${explainFileFault(error)}`);
    });
  if (names.some((name) => !name.startsWith("."))) {
    throw new CommandError(
      `${folder} is not empty. Export into a new or an empty folder.`,
    );
  }
}

await new Command("npm run export --")
  .description("Writes all content as sheets that the import reads back.")
  .argument("<folder>", "a new or an empty folder")
  .showHelpAfterError()
  .action((folder: string) =>
    runCommand(async (db) => {
      await makeEmptyFolder(folder);
      const counts = Object.entries(await exportSheets(db, folder));
      const rows = counts.map(([kind, count]) => `${kind} ${count}`).join(", ");
      console.log(
        rows
          ? `Wrote to ${folder}: ${rows}.`
          : "There is no content to export.",
      );
    }),
  )
  .parseAsync();
