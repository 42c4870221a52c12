import { clubKey } from "@centrespot/core/names/club";
import { groupBy } from "@centrespot/core/rules/collections";
import type { League, Match, Season, Team } from "../import/compare/drafts";
import { namesOf } from "../import/resolve/names";

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

/** A club's name, with its country where a club elsewhere answers to it too. */
function clubLabels(teams: Team[]): Map<string | null, string> {
  const namesakes = groupBy(
    teams.flatMap((team) =>
      namesOf(team).map((name) => ({ name, country: team.country })),
    ),
    ({ name }) => clubKey(name),
  );
  return new Map(
    teams.map(({ id, name, country }) => {
      const isShared = namesakes
        .get(clubKey(name))
        ?.some((other) => other.country !== country);
      return [id, isShared ? `${name} (${country})` : name];
    }),
  );
}

/** Turns ids into the cells by which sheets refer to records. */
export function referencesTo(
  leagues: League[],
  seasons: Season[],
  teams: Team[],
) {
  const [leagueById, seasonById] = [byId(leagues), byId(seasons)];
  const labels = clubLabels(teams);
  const leagueOf = (seasonId: string) =>
    leagueById.get(seasonById.get(seasonId)?.leagueId ?? "");

  const team = (id: string | null) => labels.get(id);
  const season = (id: string) => ({
    league: leagueOf(id)?.name,
    league_country: leagueOf(id)?.country,
    season: seasonById.get(id)?.label,
  });
  const match = ({
    seasonId,
    stage,
    matchday,
    homeTeamId,
    awayTeamId,
  }: Match) => ({
    ...season(seasonId),
    stage,
    matchday,
    home: team(homeTeamId),
    away: team(awayTeamId),
  });
  return {
    team,
    season,
    match,
    timeZoneOf: (seasonId: string) => leagueOf(seasonId)?.timeZone,
  };
}

export type References = ReturnType<typeof referencesTo>;
