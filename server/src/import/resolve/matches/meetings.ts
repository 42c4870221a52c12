import { rowsOf, type RowPlace } from "../../check/sheet";
import type { Match } from "../../compare/drafts";
import { memoize } from "../../memoize";
import { firstFound } from "../choose";
import type { Clubs } from "../clubs/clubs";
import {
  namesSeason,
  type Competition,
  type Seasons,
} from "../competitions/seasons";
import type { Context } from "../context";
import { loadSeasons } from "../loading";
import {
  pairingKey,
  sameStage,
  type MatchRow,
  type SeasonPairing,
} from "./identity";

/** The columns by which any sheet names a match within its season. */
export type MatchReference = RowPlace &
  Pick<MatchRow, "home" | "away" | "stage" | "matchday">;

/** Finds the matches of the seasons that an import names. */
export class Meetings {
  private readonly idsByPairing = memoize<string, Set<string>>(() => new Set());
  private readonly idsBySeason = memoize<string, Set<string>>(() => new Set());
  private readonly sources = new Map<string, MatchRow>();

  private constructor(
    private readonly context: Context,
    private readonly clubs: Clubs,
  ) {
    for (const match of context.drafts.matches.all()) this.index(match);
  }

  static async load(
    context: Context,
    seasons: Seasons,
    clubs: Clubs,
  ): Promise<Meetings> {
    const rows = rowsOf(
      context.sheets,
      "matches",
      "events",
      "lineups",
      "highlights",
    );
    await loadSeasons(context.drafts, seasons.idsIn(rows.filter(namesSeason)));
    return new Meetings(context, clubs);
  }

  findByPairing(pairing: SeasonPairing): Match[] {
    return this.findByIds(this.idsByPairing(pairingKey(pairing)));
  }

  findBySeason(seasonId: string): Match[] {
    return this.findByIds(this.idsBySeason(seasonId));
  }

  put(match: Match, source: MatchRow): void {
    this.index(this.context.drafts.matches.put(match));
    this.sources.set(match.id, source);
  }

  /** The last matches row that spoke of it. */
  sourceOf({ id }: Match): MatchRow | undefined {
    return this.sources.get(id);
  }

  /** The matches that another sheet's row may mean. */
  referredToBy(row: MatchReference, { league, season }: Competition): Match[] {
    const homeTeamId = this.clubs.idIn(row, "home", league);
    const awayTeamId = this.clubs.idIn(row, "away", league);
    if (!homeTeamId || !awayTeamId) return [];
    const meetings = this.findByPairing({
      seasonId: season.id,
      homeTeamId,
      awayTeamId,
    }).filter((match) => row.stage === undefined || sameStage(row, match));
    if (row.matchday === undefined) return meetings;
    const onMatchday = meetings.filter(
      ({ matchday }) => matchday === row.matchday,
    );
    return firstFound(
      onMatchday.filter((match) => sameStage(row, match)),
      onMatchday,
      meetings.filter((match) => match.matchdayInferred),
    );
  }

  reportUnclear(row: MatchReference): void {
    this.context.problems.error(
      row,
      `${row.home} v ${row.away} is played more than once that season. Say which meeting this is by its matchday or stage.`,
      "matchday",
    );
  }

  private index(match: Match): void {
    this.idsByPairing(pairingKey(match)).add(match.id);
    this.idsBySeason(match.seasonId).add(match.id);
  }

  /** Skips the ids of matches that this import has removed. */
  private findByIds(ids: Set<string>): Match[] {
    return [...ids].flatMap((id) => this.context.drafts.matches.find(id) ?? []);
  }
}
