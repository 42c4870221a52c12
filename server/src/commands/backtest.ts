import { writeFile } from "node:fs/promises";
import { Command } from "commander";
import { runBacktest } from "../forecast/backtest";
import { backtestCsv, describeBacktest } from "../forecast/backtestReport";
import type { SeasonRange } from "../forecast/findSeasons";
import { CommandError, runCommand } from "./runCommand";

const { csv, ...range } = new Command("npm run backtest --")
  .description(
    "Forecasts a league's past matches, each from earlier days only, and scores the forecasts.",
  )
  .requiredOption("--league <name>", "its name or an alias")
  .requiredOption("--from <season>", "the first season, such as 2020/21")
  .requiredOption("--to <season>", "the last season, such as 2024/25")
  .option("--country <name>", "where two leagues share a name")
  .option("--csv <file>", "also write each forecast to this file")
  .showHelpAfterError()
  .parse()
  .opts<SeasonRange & { csv?: string }>();

await runCommand(async (db) => {
  const backtest = await runBacktest(db, range);
  if (backtest.forecasts.length === 0) {
    throw new CommandError(
      `${backtest.leagueName} has no results from ${range.from} to ${range.to}.`,
    );
  }
  if (csv !== undefined) {
    await writeFile(csv, backtestCsv(backtest)).catch((error: Error) => {
      throw new CommandError(`The CSV file was not written. ${error.message}`);
    });
  }
  console.log(describeBacktest(backtest));
});
