import type { ClubRating } from "@centrespot/core/forecast/clubRating";
import type { LeagueRating } from "@centrespot/core/forecast/leagueRating";
import { outlookFor, type Ratings } from "@centrespot/core/forecast/model";
import { inPercentages } from "@centrespot/core/forecast/percentages";
import type {
  Forecast,
  GivenForecast,
} from "@centrespot/core/records/forecast";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../db/connection";
import { leagues } from "../db/schema/competitions";
import { teamCards } from "../db/schema/derived";
import { clubRatings, leagueRatings } from "../db/schema/forecast";
import { dayOf } from "../forecast/days";
import { jsonObject } from "./sql/json";
import { presentTeamId } from "./sql/lookups";
import { prepare } from "./sql/prepare";

interface RatedClub {
  teamId: string;
  groupId: string;
  rating: ClubRating;
  division: LeagueRating;
}

type RatedLeague = NonNullable<GivenForecast["record"]> & {
  rating: LeagueRating;
};

/** A club or a league has no rating until it has a result. */
interface RatedMeeting {
  home: RatedClub | null;
  away: RatedClub | null;
  league: RatedLeague | null;
}

function ratedClub(id: SQLWrapper): SQL {
  const { teamId, groupId, rating } = clubRatings;
  return sql`(
    select ${jsonObject<RatedClub>({ teamId, groupId, rating, division: leagueRatings.rating })}
    from ${clubRatings}
    join ${leagueRatings} on ${leagueRatings.leagueId} = ${rating} #>> '{career,divisionId}'
    where ${teamId} = ${id}
  )`;
}

/** A team lists its main league first, so that is the choice when none is shared. */
function sharedLeague(homeTeam: SQLWrapper, awayTeam: SQLWrapper): SQL {
  const { leagueId, rating, matches, favouriteWon } = leagueRatings;
  const leaguesOf = (team: SQLWrapper) =>
    sql`array(select json_array_elements_text(${team} -> 'leagueIds'))`;
  return sql`(
    select ${jsonObject<RatedLeague>({ rating, leagueName: leagues.name, matches, favouriteWon })}
    from ${leagueRatings} join ${leagues} on ${leagues.id} = ${leagueId}
    where ${leagueId} = any(${leaguesOf(homeTeam)})
    order by ${leagueId} = any(${leaguesOf(awayTeam)}) desc,
      array_position(${leaguesOf(homeTeam)}, ${leagueId})
    limit 1
  )`;
}

const selectMeeting = prepare<{ homeId: string; awayId: string }, RatedMeeting>(
  "forecast",
  (param) => sql`
    select ${jsonObject<RatedMeeting>({
      home: ratedClub(sql`home.id`),
      away: ratedClub(sql`away.id`),
      league: sharedLeague(sql`home.record`, sql`away.record`),
    })}
    from ${teamCards} home, ${teamCards} away
    where home.id = ${presentTeamId(param("homeId"))}
      and away.id = ${presentTeamId(param("awayId"))}`,
);

function ratingsOf(clubs: RatedClub[], league: LeagueRating): Ratings {
  const involved = [league, ...clubs.map(({ division }) => division)];
  return {
    clubs: new Map(clubs.map(({ teamId, rating }) => [teamId, rating])),
    leagues: new Map(involved.map((rating) => [rating.id, rating])),
  };
}

const TOO_FEW: Forecast = { available: false, reason: "too_few_results" };
const UNCONNECTED: Forecast = { available: false, reason: "unconnected" };

export async function readForecast(
  db: Database,
  homeId: string,
  awayId: string,
  now: Date,
): Promise<Forecast | null> {
  const meeting = await selectMeeting(db, { homeId, awayId });
  if (!meeting) return null;
  const { home, away, league } = meeting;
  if (!home || !away || !league) return TOO_FEW;
  if (home.groupId !== away.groupId) return UNCONNECTED;

  const { rating, ...record } = league;
  const outlook = outlookFor(ratingsOf([home, away], rating), {
    leagueId: rating.id,
    homeTeamId: home.teamId,
    awayTeamId: away.teamId,
    day: dayOf(now),
  });
  if (!outlook.hasEnoughResults) return TOO_FEW;
  return {
    available: true,
    ...inPercentages(outlook.grid),
    record: record.matches > 0 ? record : null,
  };
}
