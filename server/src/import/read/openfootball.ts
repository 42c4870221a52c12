import { basename, dirname, extname, resolve } from "node:path";
import { parseRound } from "@centrespot/core/rules/stage";
import { z } from "zod";
import { findCountry } from "../countries";
import type { Problems } from "../problems";
import { decodeText } from "./decodeText";
import { UnreadableFile, type Grid } from "./grid";

const Text = z.string().nullish();
const Goals = z.tuple([z.number(), z.number()]);
const Score = z.union(
  [
    Goals.transform((ft) => ({ ft, ht: null, et: null })),
    z.object({ ht: Goals.nullish(), ft: Goals.nullish(), et: Goals.nullish() }),
  ],
  'Write a score like {"ht": [1, 0], "ft": [2, 1]}',
);
const Match = z.object({
  team1: z.string(),
  team2: z.string(),
  stage: Text,
  round: Text,
  date: Text,
  time: Text,
  status: Text,
  score: Score.nullish(),
});
type Match = z.infer<typeof Match>;
const Season = z.object({ name: Text, matches: z.array(z.unknown()) });

const SEASON_AT_END = /\s*\b(\d{4}(?:[/-]\d{2,4})?)$/;
const UNDECIDED_TEAM = /^(N\.N\.|TB[ACD]|(Winner|Loser|Sieger|Verlierer) .+)$/i;

/** "2024-25/de.1.json", named "Deutsche Bundesliga 2024/25". */
function competitionOf(file: string, name: string) {
  const code = basename(file, extname(file)).toLowerCase();
  const [prefix = "", division] = code.split(".");
  const folder = basename(dirname(resolve(file)));
  return {
    code,
    // A bare "cl.json" or "pl.json" is not Chile's or Poland's.
    country: division || prefix === "mls" ? findCountry(prefix) : undefined,
    isCup: division === "cup",
    league: name.replace(SEASON_AT_END, "").replace(" | ", " "),
    season: (SEASON_AT_END.exec(name) ?? SEASON_AT_END.exec(folder))?.[1],
  };
}

function matchCells(match: Match, isCup: boolean) {
  const round = [match.stage, match.round].filter(Boolean).join(", ");
  const { stage, matchday } = isCup
    ? { stage: round, matchday: null }
    : parseRound(round);
  const finalScore = match.score?.et ?? match.score?.ft;
  return {
    stage,
    matchday,
    home: match.team1,
    away: match.team2,
    date: match.date,
    time: match.time,
    status: match.status,
    home_score: finalScore?.[0],
    away_score: finalScore?.[1],
    ht_home: match.score?.ht?.[0],
    ht_away: match.score?.ht?.[1],
  };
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

/** One matches sheet, or none when the file is some other JSON. */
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

  const rows = json.matches.map((entry, index): object => {
    const place = { file, row: index + 1 };
    const { data: match, error } = Match.safeParse(entry);
    for (const { message, path } of error?.issues ?? []) {
      problems.error(place, `${message}.`, path.join("."));
    }
    if (!match) return {};
    if (UNDECIDED_TEAM.test(match.team1) || UNDECIDED_TEAM.test(match.team2)) {
      problems.warn(place, "Its teams are not decided, so it was left out.");
      return {};
    }
    const competition = { league, season, league_country: country?.name };
    return { ...competition, ...matchCells(match, isCup) };
  });

  const header = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const cells = rows.map((row) =>
    Object.values(row).map((value) => String(value ?? "")),
  );
  return [
    {
      file,
      kind: "matches",
      cells: [header, ...cells],
      firstRow: 0,
      leagueHint: country && { code, timeZone: country.timeZone },
    },
  ];
}
