import { drawCrest } from "../pictures/crest";
import { drawPortrait } from "../pictures/portrait";
import type { Sample } from "../simulate";
import type { Team } from "../world/squads";
import type { Gallery } from "./gallery";

export function teamRow(team: Team, gallery: Gallery) {
  return {
    team: team.name,
    country: team.country,
    short_name: team.shortName,
    aliases: team.aliases,
    crest_url: team.crest && gallery.add("crests", drawCrest(team.crest, team)),
    color: team.color,
  };
}

export function playerRows({ teams, now }: Sample, gallery: Gallery) {
  const newYear = now.toUTC().startOf("year");
  return teams.flatMap((team) =>
    team.squad.map(({ name, looks, ageInDays, ...player }) => ({
      player: name,
      nationality: player.nationality,
      birth_date: newYear.minus({ days: ageInDays }).toISODate(),
      position: player.position,
      shirt: player.shirt,
      team: team.name,
      photo_url: looks && gallery.add("portraits", drawPortrait(looks, team)),
    })),
  );
}
