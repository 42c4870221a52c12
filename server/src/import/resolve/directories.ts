import type { Clubs } from "./clubs/clubs";
import type { Seasons } from "./competitions/seasons";
import type { Meetings } from "./matches/meetings";
import type { Players } from "./players/players";

/** Where the later steps look up the names in their rows. */
export interface Directories {
  seasons: Seasons;
  clubs: Clubs;
  meetings: Meetings;
  players: Players;
}
