import {
  forecastFor,
  type RatedClub,
  type RatedLeague,
} from "@centrespot/core/forecast/forecastFor";
import type { Forecast } from "@centrespot/core/records/forecast";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../db/connection";
import { leagues } from "../db/schema/competitions";
import { teamCards } from "../db/schema/derived";
import { clubRatings, leagueRatings } from "../db/schema/forecast";
import { dayOf } from "../forecast/days";
import { jsonArray, jsonObject } from "./sql/json";
import { presentTeamId } from "./sql/lookups";
import { prepareList } from "./sql/prepare";

interface Side {
  /** Null until the team has a result. */
  club: RatedClub | null;
}

function ratedLeague(id: SQLWrapper): SQL {
  const { leagueId, rating, matches, favouriteWon } = leagueRatings;
  return sql`(
    select ${jsonObject<RatedLeague>({ rating, leagueName: leagues.name, matches, favouriteWon })}
    from ${leagueRatings} join ${leagues} on ${leagues.id} = ${leagueId}
    where ${leagueId} = ${id}
  )`;
}

/** Of the `team_cards` row in scope. */
function ratedClub(): SQL {
  const { teamId, groupId, rating } = clubRatings;
  const entered = jsonArray(
    ratedLeague(sql`entered.id`),
    sql`from json_array_elements_text(${teamCards.record} -> 'leagueIds') entered (id)`,
  );
  return sql`(
    select ${jsonObject<RatedClub>({ teamId, groupId, rating, leagues: entered })}
    from ${clubRatings}
    where ${teamId} = ${teamCards.id}
  )`;
}

function side(id: SQLWrapper): SQL {
  return sql`(
    select ${jsonObject<Side>({ club: ratedClub() })}
    from ${teamCards}
    where ${teamCards.id} = ${presentTeamId(id)}
  )`;
}

const selectSides = prepareList<
  { homeId: string; awayId: string },
  Side | null
>("forecast", (param) =>
  jsonArray(
    side(sql`asked.id`),
    sql`from (values (${param("homeId")}), (${param("awayId")})) asked (id)`,
  ),
);

export async function readForecast(
  db: Database,
  homeId: string,
  awayId: string,
  now: Date,
): Promise<Forecast | null> {
  const [home, away] = (await selectSides(db, { homeId, awayId })).parse();
  if (!home || !away) return null;
  return forecastFor(home.club, away.club, dayOf(now));
}
