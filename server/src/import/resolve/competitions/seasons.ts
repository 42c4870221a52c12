import { foldName } from "@centrespot/core/names/fold";
import { sortedBy } from "@centrespot/core/rules/collections";
import { isAnyOf } from "../../../db/bulk";
import { seasons as seasonsTable } from "../../../db/schema/competitions";
import {
  isKept,
  rowsOf,
  sheetsOf,
  type Row,
  type RowPlace,
} from "../../check/sheet";
import { idsOf } from "../../compare/draft";
import type { League, Season } from "../../compare/drafts";
import type { Context } from "../context";
import { distinctRows } from "../distinctRows";
import { groupByColumns } from "../groupByColumns";
import { overlay } from "../overlay";
import { FOUNDING_KINDS, type Leagues } from "./leagues";

export interface SeasonRow extends RowPlace {
  league: string;
  league_country?: string;
  season: string;
  remove?: boolean;
}

export interface Competition {
  league: League;
  season: Season;
}

const bySeason = <R extends SeasonRow>(rows: readonly R[]) =>
  groupByColumns(rows, ["league", "league_country", "season"]);

export function namesSeason<R extends Partial<SeasonRow>>(
  row: R,
): row is R & SeasonRow {
  return row.league !== undefined && row.season !== undefined;
}

export function describeCompetition({ league, season }: Competition): string {
  return `${league.name} ${season.label}`;
}

export class Seasons {
  private constructor(
    private readonly context: Context,
    readonly leagues: Leagues,
  ) {}

  /** Adds the seasons that the sheets bring, and applies the seasons rows. */
  static async resolve(context: Context, leagues: Leagues): Promise<Seasons> {
    const { sheets, problems } = context;
    const seasons = new Seasons(context, leagues);
    await seasons.loadNamedLeagues();
    const founding = rowsOf(sheets, ...FOUNDING_KINDS, "adjustments").filter(
      isKept,
    );
    for (const [row] of sortedBy(
      bySeason(founding),
      ([{ season }]) => season,
    )) {
      seasons.addImplied(row);
    }
    for (const sheet of sheetsOf(sheets, "seasons")) {
      for (const { season, rows } of seasons.group(sheet.rows)) {
        distinctRows(rows, () => [], problems)
          .filter(isKept)
          .forEach((row) => seasons.applyRow(season, row));
      }
    }
    return seasons;
  }

  find(row: SeasonRow): Competition | undefined {
    const [league, another] = this.leagues.find(row.league, row.league_country);
    if (!league || another) return undefined;
    const season = this.context.drafts.seasons
      .all()
      .find(
        ({ leagueId, label }) =>
          leagueId === league.id && foldName(label) === foldName(row.season),
      );
    return season && { league, season };
  }

  idsIn(rows: readonly SeasonRow[]): string[] {
    return bySeason(rows).flatMap(([row]) => this.find(row)?.season.id ?? []);
  }

  /** Rows by their season. Those whose season is unknown are reported and left out. */
  group<R extends SeasonRow>(
    rows: readonly R[],
  ): (Competition & { rows: R[] })[] {
    const groups = new Map<string, Competition & { rows: R[] }>();
    for (const alike of bySeason(rows)) {
      const competition = this.find(alike[0]);
      if (competition) {
        const { id } = competition.season;
        const earlier = groups.get(id)?.rows ?? [];
        groups.set(id, { ...competition, rows: earlier.concat(alike) });
      } else {
        this.reportUnknown(alike.find(isKept) ?? alike[0]);
      }
    }
    return [...groups.values()];
  }

  private reportUnknown(row: SeasonRow): void {
    const { problems } = this.context;
    const found = this.leagues.find(row.league, row.league_country);
    if (found.length > 1) {
      const countries = found
        .map(({ country }) => country)
        .sort()
        .join(" and ");
      problems.error(
        row,
        `"${row.league}" is a league in ${countries}. Add a league_country column, or pass --country.`,
        "league",
      );
    } else if (isKept(row)) {
      const column = found.length === 0 ? "league" : "season";
      problems.error(
        row,
        `"${row[column]}" is not a known ${column}. Check the spelling, or import its matches too.`,
        column,
      );
    }
  }

  private async loadNamedLeagues(): Promise<void> {
    const { drafts, sheets } = this.context;
    const names = new Set<string>();
    for (const { rows } of sheets) {
      for (const row of rows)
        if ("league" in row && row.league) names.add(row.league);
    }
    const leagues = [...names].flatMap((name) => this.leagues.named(name));
    await drafts.seasons.load(isAnyOf(seasonsTable.leagueId, idsOf(leagues)));
  }

  private addImplied(row: SeasonRow): void {
    const { seasons } = this.context.drafts;
    const [league, another] = this.leagues.find(row.league, row.league_country);
    if (!league || another) return;
    seasons.put(
      this.find(row)?.season ?? {
        id: seasons.newId("s", league.id, foldName(row.season)),
        leagueId: league.id,
        label: row.season,
        startDate: null,
        endDate: null,
        current: null,
        pointsForWin: 3,
        zones: [],
      },
    );
  }

  private applyRow(season: Season, row: Row<"seasons">): void {
    const { drafts, problems } = this.context;
    const { startDate, endDate } = drafts.seasons.put(
      overlay(season, {
        startDate: row.start_date,
        endDate: row.end_date,
        current: row.current,
        pointsForWin: row.points_for_win,
        zones: row.zones === null ? [] : row.zones,
      }),
    );
    if (startDate && endDate && endDate < startDate) {
      problems.error(
        row,
        `The season would end on ${endDate}, before it starts on ${startDate}. Correct one of the dates.`,
        "end_date",
      );
    }
  }
}
