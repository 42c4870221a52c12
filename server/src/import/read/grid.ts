import { foldName } from "@centrespot/core/names/fold";
import { SHEET_KINDS, type SheetKind } from "../check/columns";

/** What an openfootball file's name says about its league. */
export interface LeagueHint {
  /** Such as "es.1", which stays the same when the league is renamed. */
  code: string;
  timeZone: string | null;
}

/** What every format is read into: a sheet's cells as text, header and all. */
export interface Grid {
  file: string;
  kind: SheetKind;
  cells: string[][];
  /** What messages call each row, where that is not its place in the sheet. */
  rowNumbers?: number[];
  leagueHint?: LeagueHint;
}

/** A fault of a whole file. Its message gives the cause and the fix. */
export class UnreadableFile extends Error {}

/** The kind that a file's or a tab's name starts with. */
export function kindNamed(name: string): SheetKind | undefined {
  const spelling = foldName(name)
    .replace(/^players? ?stat(istic)?s/, "player_stats")
    .replace(/^line ups/, "lineups");
  return SHEET_KINDS.find((kind) => spelling.startsWith(kind));
}
