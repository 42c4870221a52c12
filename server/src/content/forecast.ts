import type { ClubRating } from "@centrespot/core/forecast/clubRating";
import type { LeagueRating } from "@centrespot/core/forecast/leagueRating";
import { outlookFor } from "@centrespot/core/forecast/model";
import { inPercentages } from "@centrespot/core/forecast/percentages";
import type {
  Forecast,
  GivenForecast,
} from "@centrespot/core/records/forecast";
import type { Database } from "../db/connection";
import { dayOf } from "../forecast/days";

interface Side {
  teamId: string;
  groupId: string;
  rating: ClubRating | null;
  league: LeagueRating;
  record: NonNullable<GivenForecast["record"]>;
}

const text = `
  select t.id as "teamId", c.group_id as "groupId", c.rating, r.rating as league,
    json_build_object('leagueName', l.name, 'matches', r.matches, 'favouriteWon', r.favourite_won) as record
  from unnest(array[$1, $2]) with ordinality as asked (id, place)
  left join merged_teams m on m.former_id = asked.id
  join teams t on t.id = coalesce(m.team_id, asked.id)
  left join club_ratings c on c.team_id = t.id
  left join league_ratings r on r.league_id = c.league_ids ->> 0
  left join leagues l on l.id = r.league_id
  order by asked.place`;

export async function readForecast(
  db: Database,
  homeId: string,
  awayId: string,
  now: Date,
): Promise<Forecast | null> {
  const { rows } = await db.$client.query<Side>({
    name: "forecast",
    text,
    values: [homeId, awayId],
  });
  const [home, away] = rows;
  if (!home || !away) return null;
  if (!home.rating || !away.rating)
    return { available: false, reason: "too_few_results" };
  if (home.groupId !== away.groupId)
    return { available: false, reason: "unconnected" };
  const { grid, hasEnoughResults } = outlookFor(
    {
      clubs: new Map([
        [home.teamId, home.rating],
        [away.teamId, away.rating],
      ]),
      leagues: new Map(rows.map(({ league }) => [league.id, league])),
    },
    {
      leagueId: home.league.id,
      homeTeamId: home.teamId,
      awayTeamId: away.teamId,
      day: dayOf(now),
    },
  );
  if (!hasEnoughResults) return { available: false, reason: "too_few_results" };
  return {
    available: true,
    ...inPercentages(grid),
    record: home.record.matches > 0 ? home.record : null,
  };
}
