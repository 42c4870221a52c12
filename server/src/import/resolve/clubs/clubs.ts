import { clubKey, clubSpelling } from "@centrespot/core/names/club";
import { rowsOf, type RowPlace } from "../../check/sheet";
import type { League, Team } from "../../compare/drafts";
import {
  countryKey,
  findCountry,
  isRegion,
  ofCountry,
  shareLeagues,
} from "../../countries";
import { memoize } from "../../memoize";
import { firstFound } from "../choose";
import type { Context } from "../context";
import { namesOf } from "../names";

export interface ClubName {
  name: string;
  /** From a suffix, as in "Everton (Chile)" or "Everton (CHI)". */
  country?: string;
}

const WITH_SUFFIX = /^(.+) \(([^()]{3,})\)$/;

function hasName(club: Team, name: string, form: (name: string) => string) {
  return namesOf(club).some((each) => form(each) === form(name));
}

/** A country's own clubs or, failing any, those that play across its border. */
export function playingIn(clubs: Team[], country: string): Team[] {
  return firstFound(
    ofCountry(clubs, country),
    clubs.filter(
      (club) => isRegion(country) || shareLeagues(club.country, country),
    ),
  );
}

/** Finds clubs by any spelling of their names. */
export class Clubs {
  /** Those with a teams row in this import. */
  readonly listed = new Set<string>();
  /** The ids of a league's clubs, by its id. */
  readonly membersOf = memoize<string, Set<string>>(() => new Set());

  private readonly idsByKey = memoize<string, Set<string>>(() => new Set());
  private readonly opponentsOf = memoize<string, Set<string>>(() => new Set());
  private readonly countries = new Set<string>();
  private readonly keyOf = memoize(clubKey);
  private readonly spellingOf = memoize(clubSpelling);

  constructor(private readonly context: Context) {
    for (const club of context.drafts.teams.all()) this.index(club);
    const spell = memoize((text: string) =>
      this.spellingOf(this.read(text).name),
    );
    for (const { home, away } of rowsOf(context.sheets, "matches")) {
      this.opponentsOf(spell(home)).add(spell(away));
      this.opponentsOf(spell(away)).add(spell(home));
    }
  }

  read(text: string): ClubName {
    const [, name, suffix] = WITH_SUFFIX.exec(text) ?? [];
    if (!name || !suffix) return { name: text };
    const country = this.countries.has(suffix)
      ? suffix
      : findCountry(suffix)?.name;
    return country ? { name, country } : { name: text };
  }

  /** Whether this import has a match between the name and the club, which proves them two. */
  meets(name: string, club: Team): boolean {
    const opponents = this.opponentsOf(this.spellingOf(name));
    return namesOf(club).some((each) => opponents.has(this.spellingOf(each)));
  }

  /** Club-form words count only where they alone tell two opponents apart. */
  identityOf(name: string): string {
    const [spelling, key] = [this.spellingOf(name), this.keyOf(name)];
    const opponents = [...this.opponentsOf(spelling)];
    return opponents.some((other) => this.keyOf(other) === key)
      ? spelling
      : key;
  }

  /** Clubs of any country that answer to the name. Within a country, an exact spelling shuts out the rest. */
  answeringTo(name: string): Team[] {
    const alike = [...this.idsByKey(this.keyOf(name))]
      .flatMap((id) => this.context.drafts.teams.find(id) ?? [])
      .filter((club) => hasName(club, name, this.keyOf));
    const exact = alike.filter((club) => hasName(club, name, this.spellingOf));
    const loose = alike.filter(
      (club) =>
        !exact.some(({ country }) => country === club.country) &&
        !this.meets(name, club),
    );
    return [...exact, ...loose];
  }

  /** Among the league's clubs, then this import's teams rows, then the league's country. */
  find(text: string, league?: League): Team[] {
    const { name, country } = this.read(text);
    const clubs = this.answeringTo(name);
    if (country) return playingIn(clubs, country);
    const listed = clubs.filter(({ id }) => this.listed.has(id));
    if (!league) {
      const inThisImport = clubs.filter(({ id }) =>
        this.context.drafts.teams.isNamed(id),
      );
      return firstFound(listed, inThisImport, clubs);
    }
    return firstFound(
      clubs.filter(({ id }) => this.membersOf(league.id).has(id)),
      playingIn(listed, league.country),
      listed,
      playingIn(clubs, league.country),
    );
  }

  /** The id of the one club that a cell names. A name that fits several is reported. */
  idIn<Column extends string>(
    row: RowPlace & Partial<Record<NoInfer<Column>, string | null>>,
    column: Column,
    league?: League,
  ): string | undefined {
    const text: string | null | undefined = row[column];
    const found = text ? this.find(text, league) : [];
    if (found.length <= 1) return found[0]?.id;
    const choices = found.map(({ name, country }) => `"${name} (${country})"`);
    this.context.problems.error(
      row,
      `"${text}" fits several clubs. Write ${choices.sort().join(" or ")}.`,
      column,
    );
    return undefined;
  }

  /** Its short name is made later, when all the clubs that it must differ from are known. */
  blank(name: string, country: string): Team {
    const { teams } = this.context.drafts;
    const id = teams.newId("t", countryKey(country), this.identityOf(name));
    return {
      id,
      name,
      country,
      shortName: "",
      aliases: [],
      crestUrl: null,
      color: null,
    };
  }

  put(club: Team): Team {
    this.index(club);
    return this.context.drafts.teams.put(club);
  }

  private index(club: Team): void {
    this.countries.add(club.country);
    for (const name of namesOf(club))
      this.idsByKey(this.keyOf(name)).add(club.id);
  }
}
