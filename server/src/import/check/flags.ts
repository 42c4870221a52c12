import type { ImportOptions } from "../options";
import type { Problems } from "../problems";
import { COLUMNS } from "./columns";
import { readCell } from "./readCell";

const FLAGS = [
  { flag: "--league", option: "league", column: COLUMNS.seasons.league },
  { flag: "--season", option: "season", column: COLUMNS.seasons.season },
  { flag: "--country", option: "country", column: COLUMNS.leagues.country },
  {
    flag: "--time-zone",
    option: "timeZone",
    column: COLUMNS.leagues.time_zone,
  },
] as const;

/** A flag's value obeys the rule of the column that it stands for. */
export function checkFlags(options: ImportOptions, problems: Problems): void {
  for (const { flag, option, column } of FLAGS) {
    if (options[option] === undefined) continue;
    const { fault } = readCell(column, options[option]);
    if (fault) problems.error({ file: flag }, fault);
  }
}

/** The flag that fills a column's empty cells. */
export function flagFor(columnName: string) {
  return FLAGS.find(({ option }) => option === columnName);
}
