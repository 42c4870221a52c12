import { TieBreak, type Zone } from "@centrespot/core/records/league";
import { MatchStatus } from "@centrespot/core/records/match";
import { EventType } from "@centrespot/core/records/matchDetail";
import { parseRound, stageNamed } from "@centrespot/core/rules/stage";
import type { MatchTime } from "@centrespot/core/rules/timeline";
import { BadCell, type Cell } from "./cell";
import { wholeNumber } from "./numbers";
import { label, name, oneOf } from "./text";

const LAST_MINUTE = 130;
const MAX_MATCHDAY = 999;
// A two-digit year from here on is of the last century.
const CENTURY_PIVOT = 60;

export const tieBreak = oneOf(TieBreak.options);

export const status = oneOf(
  [...MatchStatus.options, "awarded", "abandoned", "cancelled"],
  { ft: "finished", played: "finished", canceled: "cancelled" },
);

export const eventType = oneOf(EventType.options, {
  og: "own_goal",
  pen: "penalty",
  "yellow card": "yellow",
  "red card": "red",
  substitution: "sub",
});

/** Null for the regular phase. */
export const stage: Cell<string | null> = (text) => stageNamed(name(text));

export const matchday: Cell<number> = (text) => {
  const round = parseRound(text);
  const isNamed = round.stage === null && round.matchday !== null;
  return wholeNumber(1, MAX_MATCHDAY)(isNamed ? String(round.matchday) : text);
};

/** A tool that takes ids for numbers writes 25413 as 25413.0. */
export const playerId: Cell<string> = (text) =>
  label(text).replace(/^(\d+)\.0$/, "$1");

function seasonYears(first: string, second?: string): string | undefined {
  if (second === undefined) return first.length === 4 ? first : undefined;
  const century = Number(first) < CENTURY_PIVOT ? "20" : "19";
  const opening = first.padStart(4, century);
  const closing = String(Number(opening) + 1);
  return closing.endsWith(second)
    ? `${opening}/${closing.slice(2)}`
    : undefined;
}

/** "2024-25" and "2024/2025" are both "2024/25". Words may stand beside the years. */
export const seasonLabel: Cell<string> = (text) => {
  const [, before, first, second, after] =
    /^(\D*)((?:18|19|20)?\d\d)(?: ?[-–/_] ?(\d{4}|\d\d)|\.0)?(\D*)$/.exec(
      label(text).normalize("NFKC"),
    ) ?? [];
  const years = first && seasonYears(first, second);
  if (years) return `${before}${years}${after}`;
  throw new BadCell(
    "is not a season. Write it like 2024/25 or 2025, in a cell formatted as text.",
  );
};

export const minute: Cell<MatchTime> = (text) => {
  const [played = "", added, ...rest] = text.replace(/['’′ ]/g, "").split("+");
  const minutes = wholeNumber(0, LAST_MINUTE);
  if (rest.length > 0) throw new BadCell("is not a minute, such as 45+2.");
  return {
    minute: minutes(played),
    extra: added === undefined ? null : minutes(added) || null,
  };
};

export const scoreline: Cell<string> = (text) => {
  const [, home, away] = /^(\d\d?) ?[-–:] ?(\d\d?)$/.exec(text) ?? [];
  if (home && away) return `${Number(home)}-${Number(away)}`;
  throw new BadCell(
    "is not a score. Write it like 2-1, in a cell formatted as text.",
  );
};

export const tableZone: Cell<Zone> = (text) => {
  const [, first, last = first, meaning] =
    /^(\d{1,3})(?: ?[-–] ?(\d{1,3}))?:? (.+)$/.exec(text) ?? [];
  const [from, to] = [Number(first), Number(last)];
  if (meaning && from >= 1 && from <= to)
    return { from, to, name: name(meaning) };
  throw new BadCell(
    "is not a list of zones. Write it like 1-4 Champions League|18-20 Relegation.",
  );
};
