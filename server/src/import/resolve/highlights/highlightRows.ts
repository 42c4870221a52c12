import { clubKey } from "@centrespot/core/names/club";
import { or } from "drizzle-orm";
import { isAnyOf } from "../../../db/bulk";
import { highlights } from "../../../db/schema/highlights";
import { sheetsOf, type Row } from "../../check/sheet";
import type { Highlight } from "../../compare/drafts";
import { atLocalTime } from "../../localTime";
import { namesSeason } from "../competitions/seasons";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { distinctRows } from "../distinctRows";
import { overlay } from "../overlay";
import { pairWithin, type Likeness } from "../pairUp";

type Clip = Omit<Highlight, "id" | "matchId" | "score" | "scoreInferred">;
type HighlightRow = Row<"highlights"> & { clip: Clip };

const HAS_OFFSET = /[Z+-]/;

const teamsOf = ({ homeTeam, awayTeam }: Clip) =>
  `${clubKey(homeTeam)} v ${clubKey(awayTeam)}`;
const marksOf = (clip: Clip) => [
  clip.title,
  clip.videoUrl,
  clip.publishedAt.getTime(),
];
const identityOf = ({ clip }: HighlightRow) => [
  teamsOf(clip),
  ...marksOf(clip),
];

// Any one of its title, video and publish time can be corrected.
const LIKENESSES = [3, 2].map(
  (count): Likeness<HighlightRow, Highlight> =>
    ({ clip }, stored) =>
      marksOf(clip).filter((mark) => marksOf(stored).includes(mark)).length ===
      count,
);

function withClip(
  row: Row<"highlights">,
  { options, problems }: Context,
  { seasons }: Directories,
): HighlightRow[] {
  const { day, clock = "00:00" } = row.published_at;
  const [league] = row.league
    ? seasons.leagues.find(row.league, row.league_country)
    : [];
  const zone = HAS_OFFSET.test(clock)
    ? "utc"
    : (league?.timeZone ?? options.timeZone);
  if (!zone) {
    problems.error(
      row,
      "The time zone is not known. End the time with Z or an offset such as +01:00, name the league, or pass --time-zone.",
      "published_at",
    );
    return [];
  }
  const clip = {
    title: row.title,
    homeTeam: row.home,
    awayTeam: row.away,
    thumbnailUrl: row.thumbnail_url,
    videoUrl: row.video_url,
    durationSec: row.duration,
    publishedAt: atLocalTime(day, clock, zone).instant,
  };
  return [{ ...row, clip }];
}

function matchIdOf(
  row: HighlightRow,
  { problems }: Context,
  { seasons, meetings }: Directories,
) {
  if (!namesSeason(row)) return undefined;
  const competition = seasons.find(row);
  const [match, another] = competition
    ? meetings.referredToBy(row, competition)
    : [];
  if (another) meetings.reportUnclear(row);
  if (!match) {
    problems.warn(
      row,
      `${row.league} ${row.season} has no match ${row.home} v ${row.away}, so the highlight is not linked to one.`,
      "home",
    );
  }
  return match?.id;
}

export async function applyHighlights(
  context: Context,
  directories: Directories,
): Promise<void> {
  const draft = context.drafts.highlights;
  for (const sheet of sheetsOf(context.sheets, "highlights")) {
    const clips = sheet.rows.flatMap((row) =>
      withClip(row, context, directories),
    );
    const rows = distinctRows(clips, identityOf, context.problems);
    const newId = (row: HighlightRow) => draft.newId("h", ...identityOf(row));
    await draft.load(
      or(
        isAnyOf(highlights.id, rows.map(newId)),
        isAnyOf(
          highlights.videoUrl,
          new Set(rows.map(({ clip }) => clip.videoUrl)),
        ),
        isAnyOf(
          highlights.publishedAt,
          rows.map(({ clip }) => clip.publishedAt),
        ),
      ),
    );
    const pairs = pairWithin(
      (each) => teamsOf("clip" in each ? each.clip : each),
      rows,
      draft.all(),
      LIKENESSES,
    );
    for (const { row, item: known } of pairs) {
      if (row.remove) {
        if (known?.videoUrl === row.video_url) draft.remove(known.id);
        continue;
      }
      const highlight = known ?? {
        id: newId(row),
        ...row.clip,
        matchId: null,
        score: null,
        scoreInferred: true,
      };
      draft.put(
        overlay(highlight, {
          ...row.clip,
          matchId: matchIdOf(row, context, directories),
          score: row.score,
          scoreInferred:
            row.score === undefined ? undefined : row.score === null,
        }),
      );
    }
  }
}
