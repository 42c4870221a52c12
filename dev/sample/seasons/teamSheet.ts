import type { Random } from "../random";
import { FORMATION, type Player, type Team } from "../world/squads";
import type { Pairing } from "./roundRobin";

export interface TeamSheet {
  team: Team;
  starters: Player[];
  substitutes: Player[];
}

const OUTFIELD_SUBSTITUTES = 6;

export function pickTeam(team: Team, random: Random): TeamSheet {
  const byForm = team.squad
    .map((player) => ({ player, form: player.talent + random.between(0, 0.7) }))
    .sort((a, b) => b.form - a.form)
    .map(({ player }) => player);
  const starters = FORMATION.flatMap(({ position, starters }) =>
    byForm.filter((player) => player.position === position).slice(0, starters),
  );
  const reserves = team.squad.filter((player) => !starters.includes(player));
  const leftOut = random
    .shuffle(reserves.filter(({ position }) => position !== "Goalkeeper"))
    .slice(OUTFIELD_SUBSTITUTES);
  const substitutes = reserves.filter((player) => !leftOut.includes(player));
  return { team, starters, substitutes };
}

export function selectionsOf({ home, away }: Pairing<TeamSheet>) {
  return [home, away].flatMap(({ team, starters, substitutes }) =>
    [...starters, ...substitutes].map((player) => ({
      teamId: team.name,
      player,
      starter: starters.includes(player),
    })),
  );
}
