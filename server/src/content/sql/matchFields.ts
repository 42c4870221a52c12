import type { Match, MatchInSeason } from "@centrespot/core/records/match";
import { matches } from "../../db/schema/matches";
import { isoInstant, jsonObject, type Fields } from "./json";
import { seasonRef, teamRef } from "./lookups";

export const matchFields: Fields<Match> = {
  id: matches.id,
  seasonId: matches.seasonId,
  matchday: matches.matchday,
  stage: matches.stage,
  kickoff: isoInstant(matches.kickoff),
  date: matches.date,
  status: matches.status,
  homeTeamId: matches.homeTeamId,
  awayTeamId: matches.awayTeamId,
  homeScore: matches.homeScore,
  awayScore: matches.awayScore,
  htHome: matches.htHome,
  htAway: matches.htAway,
  awarded: matches.awarded,
  note: matches.note,
  homeTeam: teamRef(matches.homeTeamId),
  awayTeam: teamRef(matches.awayTeamId),
};

/** Of the `matches` row in scope. */
export const matchInSeason = jsonObject<MatchInSeason>({
  ...matchFields,
  season: seasonRef(matches.seasonId),
});
