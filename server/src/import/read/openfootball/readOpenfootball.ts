import { basename, dirname, extname, resolve } from "node:path";
import { parseRound } from "@centrespot/core/rules/stage";
import { findCountry } from "../../countries";
import type { Place, Problems } from "../../problems";
import { decodeText } from "../decodeText";
import { UnreadableFile, type Grid } from "../grid";
import { Match, Season } from "./format";
import { eventCells, lineupCells } from "./matchDetails";

const SEASON_AT_END = /\s*\b(\d{4}(?:[/-]\d{2,4})?)$/;
const UNDECIDED_TEAM = /^(N\.N\.|TB[ACD]|(Winner|Loser|Sieger|Verlierer) .+)$/i;

/** "2024-25/de.1.json", named "Deutsche Bundesliga 2024/25". */
function competitionOf(file: string, name: string) {
  const code = basename(file, extname(file))
    .toLowerCase()
    .replace(/-full$/, "");
  const [prefix = "", division] = code.split(".");
  const folder = basename(dirname(resolve(file)));
  // A bare "cl.json" or "pl.json" is not Chile's or Poland's.
  const country =
    division || prefix === "mls" ? findCountry(prefix) : undefined;
  return {
    code,
    country,
    isCup: division === "cup",
    league: name.replace(SEASON_AT_END, "").replace(" | ", " "),
    season: (SEASON_AT_END.exec(name) ?? SEASON_AT_END.exec(folder))?.[1],
  };
}

function identityCells(match: Match, isCup: boolean) {
  const round = [match.stage, match.round].filter(Boolean).join(", ");
  const { stage, matchday } = isCup
    ? { stage: round, matchday: null }
    : parseRound(round);
  return { stage, matchday, home: match.team1, away: match.team2 };
}

function resultCells(match: Match) {
  const finalScore = match.score?.et ?? match.score?.ft;
  return {
    date: match.date,
    time: match.time,
    status: match.status,
    home_score: finalScore?.[0],
    away_score: finalScore?.[1],
    ht_home: match.score?.ht?.[0],
    ht_away: match.score?.ht?.[1],
  };
}

function checkMatch(
  entry: unknown,
  place: Place,
  problems: Problems,
): Match | undefined {
  const { data: match, error } = Match.safeParse(entry);
  for (const { message, path } of error?.issues ?? []) {
    problems.error(place, `${message}.`, path.join("."));
  }
  const teams = match ? [match.team1, match.team2] : [];
  if (!teams.some((team) => UNDECIDED_TEAM.test(team))) return match;
  problems.warn(place, "Its teams are not decided, so it was left out.");
  return undefined;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UnreadableFile(
      `The file is not whole JSON, and may be cut off (${String(error)}). Download it again.`,
    );
  }
}

/** A matches sheet, with events and lineups where the file has them. None for other JSON. */
export function readOpenfootball(
  file: string,
  bytes: Uint8Array,
  problems: Problems,
): Grid[] {
  const json = Season.safeParse(parseJson(decodeText(bytes))).data;
  if (!json?.matches.length) return [];
  const { code, country, isCup, league, season } = competitionOf(
    file,
    json.name ?? "",
  );

  const competition = { league, season, league_country: country?.name };
  const matches = json.matches.flatMap((entry, index) => {
    const place = { file, row: index + 1 };
    const match = checkMatch(entry, place, problems);
    if (!match) return [];
    const identity = { ...competition, ...identityCells(match, isCup) };
    return { match, identity, number: place.row };
  });

  function gridOf(
    kind: Grid["kind"],
    cellsOf: (match: Match) => object[],
  ): Grid {
    const rows = matches.flatMap(({ match, identity, number }) =>
      cellsOf(match).map((own) => ({
        number,
        cells: { ...identity, ...own },
      })),
    );
    return {
      file,
      kind,
      cells: [
        Object.keys(rows[0]?.cells ?? {}),
        ...rows.map(({ cells }) =>
          Object.values(cells).map((value) => String(value ?? "")),
        ),
      ],
      rowNumbers: [0, ...rows.map(({ number }) => number)],
      leagueHint: country && { code, timeZone: country.timeZone },
    };
  }

  const details = [
    gridOf("events", eventCells),
    gridOf("lineups", lineupCells),
  ];
  return [
    gridOf("matches", (match) => [resultCells(match)]),
    ...details.filter(({ cells }) => cells.length > 1),
  ];
}
