import { foldName } from "@centrespot/core/names/fold";
import { MAX_NAME_LENGTH, MAX_ROWS_ABOVE_HEADER } from "../limits";
import { memoize } from "../memoize";
import { tidy } from "./cells/cell";
import { COLUMNS, type ColumnName, type SheetKind } from "./columns";

export interface HeaderColumn {
  name: string;
  /** As the file spells it. */
  heading: string;
  position: number;
}

export interface Header {
  rowIndex: number;
  width: number;
  columns: HeaderColumn[];
  unknown: string[];
}

const SIDES = { hometeam: "home", awayteam: "away" } as const;

const OTHER_HEADINGS: {
  [Kind in SheetKind]?: Record<string, ColumnName<Kind>>;
} = {
  seasons: { country: "league_country" },
  teams: { colour: "color" },
  events: SIDES,
  lineups: SIDES,
  highlights: SIDES,
  matches: {
    ...SIDES,
    country: "league_country",
    fthg: "home_score",
    ftag: "away_score",
    hg: "home_score",
    ag: "away_score",
    homegoals: "home_score",
    awaygoals: "away_score",
    hthg: "ht_home",
    htag: "ht_away",
    hs: "home_shots",
    as: "away_shots",
    hst: "home_shots_on_target",
    ast: "away_shots_on_target",
    hc: "home_corners",
    ac: "away_corners",
    hf: "home_fouls",
    af: "away_fouls",
  },
};

const headingKey = (heading: string) => foldName(heading).replaceAll(" ", "");

const namesByHeading = memoize(
  (kind: SheetKind) =>
    new Map<string, string>([
      ...Object.keys(COLUMNS[kind]).map(
        (name) => [headingKey(name), name] as const,
      ),
      ...Object.entries<string>(OTHER_HEADINGS[kind] ?? {}),
    ]),
);

function readAsHeader(
  kind: SheetKind,
  cells: string[],
  rowIndex: number,
): Header {
  const header: Header = {
    rowIndex,
    width: cells.length,
    columns: [],
    unknown: [],
  };
  for (const [position, cell] of cells.entries()) {
    const heading = tidy(cell.slice(0, MAX_NAME_LENGTH));
    const name = namesByHeading(kind).get(headingKey(heading));
    if (name) header.columns.push({ name, heading, position });
    else if (heading) header.unknown.push(heading);
  }
  return header;
}

/** The row near the top that names the most of the kind's columns. What is above it is a title. */
export function findHeader(
  kind: SheetKind,
  rows: readonly string[][],
): Header | undefined {
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map((cells, rowIndex) => readAsHeader(kind, cells, rowIndex))
    .filter(({ columns }) => columns.length > 0)
    .sort((a, b) => b.columns.length - a.columns.length)[0];
}
