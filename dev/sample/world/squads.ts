import {
  BEARDS,
  HAIR_COLORS,
  HAIRCUTS,
  SKIN_TONES,
  type Looks,
} from "../pictures/portrait";
import { Random } from "../random";
import type { Club } from "./clubs";
import { NATIONS, type Nation } from "./nations";

export type Position = "Goalkeeper" | "Defender" | "Midfielder" | "Forward";

export interface Player {
  name: string;
  nationality: string;
  ageInDays: number;
  position: Position;
  shirt: number;
  /** From 0 to 1: how often he is picked, and how often he scores. */
  talent: number;
  /** Null for a player with no portrait. */
  looks: Looks | null;
}

export interface Team extends Club {
  squad: Player[];
}

/** Each position's shirts, first choices first. */
export const FORMATION = [
  { position: "Goalkeeper", starters: 1, shirts: [1, 13] },
  { position: "Defender", starters: 4, shirts: [2, 3, 4, 5, 15, 22] },
  { position: "Midfielder", starters: 3, shirts: [10, 8, 6, 14, 16, 20] },
  { position: "Forward", starters: 3, shirts: [9, 7, 11, 17, 19] },
] as const;

const HOME_GROWN_WEIGHT = 13;
const PORTRAIT_SHARE = 0.85;

function inventLooks({ skinTones }: Nation, random: Random): Looks {
  const [lightest, darkest] = skinTones;
  const skin = random.pick(SKIN_TONES.slice(lightest, darkest + 1));
  const isFair = SKIN_TONES.indexOf(skin) < 2;
  return {
    skin,
    hair: random.pick(isFair ? HAIR_COLORS : HAIR_COLORS.slice(0, 2)),
    haircut: random.pick(Object.values(HAIRCUTS)),
    beard: random.chance(0.4) ? random.pick(Object.values(BEARDS)) : "",
  };
}

/** Gives each club a squad. No name is used twice, nor a surname within a club. */
export function signSquads(clubs: Club[]): Team[] {
  const taken = new Set<string>();

  function inventPerson(club: Club, random: Random) {
    const nation = random.pick(NATIONS, ({ name }) =>
      name === club.country ? HOME_GROWN_WEIGHT : 1,
    );
    const surname = random.pick(nation.surnames);
    const name = `${random.pick(nation.givenNames)} ${surname}`;
    const atClub = `${surname} of ${club.name}`;
    if (taken.has(name) || taken.has(atClub)) return inventPerson(club, random);
    taken.add(name).add(atClub);
    return {
      name,
      nationality: nation.name,
      ageInDays: random.integer(19 * 365, 34 * 365),
      looks: random.chance(PORTRAIT_SHARE) ? inventLooks(nation, random) : null,
    };
  }

  return clubs.map((club) => {
    const random = new Random("squad", club.name);
    const squad = FORMATION.flatMap(({ position, starters, shirts }) =>
      shirts.map((shirt, rank) => ({
        ...inventPerson(club, random),
        position,
        shirt,
        talent:
          rank < starters ? random.between(0.5, 1) : random.between(0.2, 0.45),
      })),
    );
    return { ...club, squad };
  });
}
