import { DateTime } from "luxon";
import {
  publishHighlights,
  type Highlight,
} from "./highlights/publishHighlights";
import { playSeasons, type Season } from "./seasons/playSeasons";
import { readClubs } from "./world/clubs";
import { LEAGUES } from "./world/leagues";
import { signSquads, type Team } from "./world/squads";

export interface Sample {
  now: DateTime;
  teams: Team[];
  seasons: Season[];
  highlights: Highlight[];
}

/** The sample's football as it stands at one instant. */
export function simulate(instant: Date): Sample {
  const now = DateTime.fromJSDate(instant);
  const teams = signSquads(readClubs());
  const seasons = LEAGUES.flatMap((league) => playSeasons(league, teams, now));
  const matches = seasons.flatMap((season) => season.matches);
  return { now, teams, seasons, highlights: publishHighlights(matches, now) };
}
