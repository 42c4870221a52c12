import { DateTime } from "luxon";
import { MOVES, type Move } from "../footage/moves";
import { colorDistance } from "../pictures/colors";
import { Random } from "../random";
import { MATCH_LENGTH } from "../seasons/fixtures";
import {
  isFinished,
  type FinishedMatch,
  type Match,
} from "../seasons/playSeasons";
import { writeHeadline } from "./headline";

export interface Highlight {
  match: FinishedMatch;
  title: string;
  move: Move;
  publishedAt: DateTime;
}

const COUNT = 48;
const FEWEST_PER_DAY = 4;

function moveInNearestKit({ home }: Match): Move {
  const gap = (move: Move) => colorDistance(move.attackers.color, home.color);
  return MOVES.reduce((best, move) => (gap(move) < gap(best) ? move : best));
}

function cutHighlight(match: FinishedMatch, now: DateTime): Highlight {
  const random = new Random("highlight", match.home.name, match.away.name);
  const edited = match.kickoff
    .plus(MATCH_LENGTH)
    .plus({ minutes: random.integer(10, 55) });
  return {
    match,
    title: writeHeadline(match, random),
    move: moveInNearestKit(match),
    publishedAt: DateTime.min(edited, now),
  };
}

/** Where the day up to `end` has too few, the latest from before it come out late. */
function fillDay(highlights: Highlight[], end: DateTime): Highlight[] {
  const start = end.startOf("day");
  const onDay = highlights.filter(
    ({ publishedAt }) => publishedAt >= start && publishedAt <= end,
  );
  const heldBack = highlights
    .filter(({ publishedAt }) => publishedAt < start)
    .slice(0, Math.max(FEWEST_PER_DAY - onDay.length, 0));
  const random = new Random("held back", end.day);
  const sometime = () =>
    start
      .plus(end.diff(start).toMillis() * random.between(0.5, 1))
      .startOf("minute");
  return highlights.map((highlight) =>
    heldBack.includes(highlight)
      ? { ...highlight, publishedAt: sometime() }
      : highlight,
  );
}

/** The latest results' highlights: some today and some yesterday, in the zone of `now`. */
export function publishHighlights(
  matches: Match[],
  now: DateTime,
): Highlight[] {
  const highlights = matches
    .filter(isFinished)
    .sort((a, b) => b.kickoff.toMillis() - a.kickoff.toMillis())
    .slice(0, COUNT)
    .map((match) => cutHighlight(match, now));
  const lastNight = now.minus({ days: 1 }).endOf("day");
  return fillDay(fillDay(highlights, now), lastNight);
}
