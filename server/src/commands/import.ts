import { SingleBar } from "cli-progress";
import { Command, Option } from "commander";
import { describeSummary } from "../import/describeSummary";
import { importPaths, ImportRefused } from "../import/importPaths";
import { DATE_ORDERS, STEPS, type ImportOptions } from "../import/options";
import { CommandError, runCommand } from "./runCommand";

const command = new Command("npm run import --")
  .description(
    "Publishes sheets and openfootball seasons: all of them, or nothing.",
  )
  .argument(
    "<paths...>",
    "folders, and .csv, .tsv, .xlsx or .json files; a later one wins",
  )
  .option("--dry-run", "check and summarise, but write nothing")
  .option("--league <name>", "for rows that name no league")
  .option("--season <label>", "for rows that name no season, such as 2025/26")
  .option("--country <name>", "for leagues whose country no file gives")
  .option(
    "--time-zone <zone>",
    "for leagues that have none, such as Europe/London",
  )
  .addOption(
    new Option("--date-order <order>", "for dates such as 03/04/2026").choices(
      DATE_ORDERS,
    ),
  )
  .showHelpAfterError()
  .parse();
const options = command.opts<ImportOptions>();

// It draws only on a terminal.
const bar = new SingleBar({
  format: "{bar} {step} ({duration_formatted})",
  clearOnComplete: true,
});

await runCommand(async (db) => {
  bar.start(STEPS.length, 0, { step: STEPS[0] });
  const summary = await importPaths(db, command.args, {
    ...options,
    onProgress: ({ step, share = 0 }) =>
      bar.update(STEPS.indexOf(step) + share, { step }),
  })
    .catch((error: unknown) => {
      throw error instanceof ImportRefused
        ? new CommandError(error.message)
        : error;
    })
    .finally(() => bar.stop());
  console.log(describeSummary(summary, options.dryRun));
});
