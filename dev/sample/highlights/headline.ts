import { isGoal } from "@centrespot/core/rules/timeline";
import type { Random } from "../random";
import type { Incident } from "../seasons/playMatch";
import type { FinishedMatch } from "../seasons/playSeasons";

const LATE_MINUTE = 80;
const SHARE_WITH_SCORE = 0.2;

const surnameOf = ({ player }: Incident) => player.name.replace(/^.* /, "");

function drawHeadlines({ home, away, play }: FinishedMatch): string[] {
  const hasGoals = play.score.home > 0;
  return [
    `${home.name} and ${away.name} share the points`,
    `${away.name} dig in at ${home.name}`,
    `Nothing between ${home.name} and ${away.name}`,
    hasGoals
      ? `${home.name} and ${away.name} trade blows`
      : `Keepers on top as ${home.name} meet ${away.name}`,
  ];
}

function winHeadlines({ home, away, play }: FinishedMatch): string[] {
  const homeWon = play.score.home > play.score.away;
  const [winner, loser] = homeWon
    ? [home.name, away.name]
    : [away.name, home.name];
  const margin = Math.abs(play.score.home - play.score.away);
  const goals = play.incidents.filter(isGoal);
  const theirs = goals.filter(
    ({ type, teamId }) => type !== "own_goal" && teamId === winner,
  );
  const tally = ({ player }: Incident) =>
    theirs.filter((goal) => goal.player === player).length;

  const hatTrick = theirs.find((goal) => tally(goal) >= 3);
  if (hatTrick) {
    return [`${surnameOf(hatTrick)} hat-trick fires ${winner} past ${loser}`];
  }
  const last = theirs.find((goal) => goal === goals.at(-1));
  if (margin === 1 && last && last.minute >= LATE_MINUTE) {
    return [
      `${surnameOf(last)} leaves it late as ${winner} sink ${loser}`,
      `Late ${surnameOf(last)} winner breaks ${loser} hearts`,
    ];
  }
  const byMargin = [
    [
      `${winner} edge past ${loser}`,
      `Fine margins as ${winner} hold off ${loser}`,
    ],
    [
      `${winner} too strong for ${loser}`,
      `${loser} find no answer to ${winner}`,
    ],
  ][margin - 1] ?? [
    `${winner} run riot against ${loser}`,
    `Ruthless ${winner} sweep ${loser} aside`,
  ];
  const byScorer = theirs
    .slice(-1)
    .map((goal) =>
      tally(goal) === 2
        ? `${surnameOf(goal)} double sees off ${loser}`
        : `${surnameOf(goal)} on target as ${winner} beat ${loser}`,
    );
  const byGround = homeWon
    ? `${loser} come unstuck at ${winner}`
    : `${winner} take the points at ${loser}`;
  return [...byMargin, ...byScorer, byGround];
}

/** A title such as an editor would write, and true to the match. */
export function writeHeadline(match: FinishedMatch, random: Random): string {
  const { home, away, play, matchday } = match;
  if (random.chance(SHARE_WITH_SCORE)) {
    const tag = random.pick([
      "Best of the action",
      `Matchday ${matchday} highlights`,
    ]);
    return `${home.name} ${play.score.home}-${play.score.away} ${away.name}: ${tag}`;
  }
  const isDraw = play.score.home === play.score.away;
  return random.pick(isDraw ? drawHeadlines(match) : winHeadlines(match));
}
