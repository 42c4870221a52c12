import { foldName } from "@centrespot/core/names/fold";
import { groupBy, sortedBy } from "@centrespot/core/rules/collections";
import { isKept, sheetsOf, type Row } from "../../check/sheet";
import type { League } from "../../compare/drafts";
import { countryKey, ofCountry, UNKNOWN_COUNTRY } from "../../countries";
import { memoize } from "../../memoize";
import type { LeagueHint } from "../../read/grid";
import { commonest, firstFound } from "../choose";
import type { Context } from "../context";
import { distinctRows } from "../distinctRows";
import { namesAfter, namesOf } from "../names";
import { overlay } from "../overlay";

/** Sheets that may bring a league of their own. In any other, an unknown league is a slip. */
export const FOUNDING_KINDS = ["seasons", "matches", "player_stats"] as const;

export class Leagues {
  /** Those with a leagues row in this import. */
  private readonly listed = new Set<string>();
  private readonly fold = memoize(foldName);

  private constructor(private readonly context: Context) {}

  /** Applies the leagues rows, and adds the leagues that other sheets bring. */
  static async resolve(context: Context): Promise<Leagues> {
    const { drafts, sheets, problems } = context;
    const leagues = new Leagues(context);
    await drafts.leagues.load();
    for (const { rows } of sheetsOf(sheets, "leagues")) {
      distinctRows(
        rows,
        (row) => [foldName(row.league), countryKey(row.country)],
        problems,
      )
        .filter(isKept)
        .forEach((row) => leagues.applyRow(row));
    }
    for (const { rows, leagueHint } of sheetsOf(sheets, ...FOUNDING_KINDS)) {
      const byLeague = groupBy(
        rows.filter(isKept),
        (row) => `${leagues.fold(row.league)}\n${row.league_country}`,
      );
      for (const [, group] of sortedBy(byLeague, ([key]) => key)) {
        const name = commonest(group.map((row) => row.league));
        leagues.addImplied(name, group[0].league_country, leagueHint);
      }
    }
    return leagues;
  }

  named(name: string): League[] {
    return this.context.drafts.leagues
      .all()
      .filter((league) =>
        namesOf(league).map(this.fold).includes(this.fold(name)),
      );
  }

  /** Several when nothing says which country's league of that name is meant. */
  find(name: string, country?: string): League[] {
    const { options } = this.context;
    const named = this.named(name);
    if (country) return ofCountry(named, country);
    const flagged = ofCountry(named, options.country ?? UNKNOWN_COUNTRY);
    const isListed = ({ id }: League) => this.listed.has(id);
    return firstFound(
      flagged.filter(isListed),
      flagged,
      named.filter(isListed),
    );
  }

  private blank(name: string, country: string): League {
    return {
      id: this.context.drafts.leagues.newId(
        "l",
        countryKey(country),
        foldName(name),
      ),
      name,
      country,
      timeZone: null,
      aliases: [],
      logoUrl: null,
      tieBreak: "goal_difference",
      credit: null,
    };
  }

  private applyRow(row: Row<"leagues">): void {
    const { drafts, problems } = this.context;
    const [league = this.blank(row.league, row.country), another] = new Set(
      [row.league, ...(row.aliases ?? [])].flatMap((name) =>
        this.find(name, row.country),
      ),
    );
    if (another) {
      problems.error(
        row,
        `"${league.name}" and "${another.name}" are two leagues. Take the alias away, or remove one league first and import its seasons again.`,
        "aliases",
      );
      return;
    }
    this.listed.add(league.id);
    drafts.leagues.put(
      overlay(league, {
        ...namesAfter(league, row.league, row.aliases),
        country: row.country,
        timeZone: row.time_zone,
        logoUrl: row.logo_url,
        tieBreak: row.tie_break,
        credit: row.credit,
      }),
    );
  }

  private addImplied(name: string, country?: string, hint?: LeagueHint): void {
    const { drafts, options } = this.context;
    const names = hint ? [name, hint.code] : [name];
    const [found, another] = firstFound(
      ...names.map((each) => this.find(each, country)),
    );
    if (another) return;
    const knownCountry = country ?? options.country ?? UNKNOWN_COUNTRY;
    const league = found ?? this.blank(name, knownCountry);
    drafts.leagues.put({
      ...league,
      ...namesAfter(league, league.name, [...league.aliases, ...names]),
      country:
        league.country === UNKNOWN_COUNTRY ? knownCountry : league.country,
      timeZone: league.timeZone ?? hint?.timeZone ?? options.timeZone ?? null,
      credit: league.credit ?? (hint && !found ? "openfootball" : null),
    });
  }
}
