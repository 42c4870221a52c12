import { isRegular } from "@centrespot/core/rules/regularPhase";
import { hasResult } from "@centrespot/core/rules/result";
import type { seasonSummaries } from "../../db/schema/derived";
import { endOfDay } from "./endOfDay";
import type { LoadedSeason } from "./loadSeasons";

export function summaryRow(
  season: LoadedSeason,
): typeof seasonSummaries.$inferSelect {
  const { id, leagueId, label, league, matches } = season;
  const days = matches.flatMap(({ date }) => date ?? []).sort();
  const startDate = season.startDate ?? days.at(0) ?? null;
  const endDate = season.endDate ?? days.at(-1) ?? null;
  return {
    seasonId: id,
    leagueId,
    label,
    closingYear: season.closingYear,
    startDate,
    endDate,
    recency: null,
    current: season.current ?? (matches.every(hasResult) ? false : null),
    endsAt: endDate === null ? null : endOfDay(endDate, league.timeZone),
    ref: season.ref,
    detail: {
      id,
      leagueId,
      label,
      startDate,
      endDate,
      league: {
        id: league.id,
        name: league.name,
        logoUrl: league.logoUrl,
        country: league.country,
        credit: league.credit,
      },
      tieBreak: league.tieBreak,
      zones: season.zones,
      adjustments: season.adjustments,
      hasLaterStages: !matches.every(isRegular),
      lastMatchday: season.regularPhase.lastMatchday,
    },
  };
}
