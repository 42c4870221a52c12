import { recordOf } from "@centrespot/core/forecast/accuracy";
import { outlookFor } from "@centrespot/core/forecast/model";
import { inPercentages } from "@centrespot/core/forecast/percentages";
import { replay } from "@centrespot/core/forecast/replay";
import type { Forecast } from "@centrespot/core/records/forecast";
import { hasResult } from "@centrespot/core/rules/result";
import dayjs, { type ConfigType } from "dayjs";
import { leagues, matches, teams } from "../fixtures";
import { byId } from "./lookUp";

const dayNumber = (date?: ConfigType) => dayjs(date).diff(0, "day");

export function forecast(homeId: string, awayId: string): Forecast {
  const home = byId(teams, homeId);
  const away = byId(teams, awayId);
  const league = byId(leagues, home.leagueIds[0] ?? "");
  const { forecasts, ratings, groups } = replay(
    matches.filter(hasResult).map((match) => ({
      ...match,
      leagueId: match.season.leagueId,
      day: dayNumber(match.date),
    })),
  );
  if (!groups.connects(home.id, away.id)) {
    return { available: false, reason: "unconnected" };
  }

  const { grid, hasEnoughResults } = outlookFor(ratings, {
    leagueId: league.id,
    homeTeamId: home.id,
    awayTeamId: away.id,
    day: dayNumber(),
  });
  if (!hasEnoughResults) return { available: false, reason: "too_few_results" };

  const past = forecasts.filter(({ result }) => result.leagueId === league.id);
  const record = { leagueName: league.name, ...recordOf(past) };
  return { available: true, ...inPercentages(grid), record };
}
