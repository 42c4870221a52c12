import { drawLogo } from "../pictures/logo";
import { DEDUCTION, ODD_LEAGUE } from "../seasons/oddities";
import type { Season } from "../seasons/playSeasons";
import type { Sample } from "../simulate";
import { CREDIT, type League } from "../world/leagues";
import type { Gallery } from "./gallery";

export function leagueRow(league: League, gallery: Gallery) {
  return {
    league: league.name,
    country: league.country,
    time_zone: league.timeZone,
    aliases: league.aliases,
    logo_url: gallery.add("logos", drawLogo(league.logo)),
    credit: CREDIT,
  };
}

export function seasonColumns({ league, label }: Season) {
  return { league: league.name, season: label };
}

export function seasonRow(season: Season) {
  return { ...seasonColumns(season), zones: season.league.zones };
}

export function adjustmentRows({ seasons, now }: Sample) {
  const { daysAgo, ...deduction } = DEDUCTION;
  const date = now.minus({ days: daysAgo }).toISODate();
  return seasons
    .filter(({ league, isCurrent }) => isCurrent && league.name === ODD_LEAGUE)
    .map((season) => ({ ...seasonColumns(season), ...deduction, date }));
}
