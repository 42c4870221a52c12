import { clubKey, resembles } from "@centrespot/core/names/club";
import Papa from "papaparse";
import { sortedBy } from "@centrespot/core/rules/collections";
import { isKept, rowsOf } from "../../check/sheet";
import type { League, Team } from "../../compare/drafts";
import { UNKNOWN_COUNTRY } from "../../countries";
import { describeCompetition } from "../competitions/seasons";
import type { Context } from "../context";
import { namesOf } from "../names";
import { playingIn, type Clubs } from "./clubs";
import {
  mentionsIn,
  type Mention,
  type Newcomer,
  type SeasonMentions,
} from "./mentions";
import { joinSplitClubs } from "./splitClubs";

function teamsRowsToAdd({ name, country }: Team, lookalike?: Team): string {
  const asAlias = Papa.unparse([
    [lookalike?.name ?? "ITS USUAL NAME", lookalike?.country ?? country, name],
  ]);
  return [
    "Add one row to a teams sheet with the header team,country,aliases:",
    `    for another spelling: ${asAlias}`,
    `    for a new club:       ${Papa.unparse([[name, country, ""]])}`,
  ].join("\n");
}

/** Creates the clubs that rows name and nothing else knows, unless a name looks like a respelling. */
export class NewClubs {
  constructor(
    private readonly context: Context,
    private readonly clubs: Clubs,
  ) {}

  addFromPlayers(): void {
    const { drafts, sheets } = this.context;
    const known = drafts.teams.all();
    const mentions = mentionsIn(rowsOf(sheets, "players").filter(isKept));
    for (const newcomer of this.createUnknown(mentions)) {
      const lookalike = this.lookalikeOf(newcomer, known);
      if (lookalike)
        this.refuse(newcomer, `it is much like "${lookalike.name}"`, lookalike);
    }
  }

  addFromSeason(
    competition: SeasonMentions,
    stored: ReadonlySet<string>,
  ): void {
    const { teams } = this.context.drafts;
    const { league, rows, mentions } = competition;
    const created = this.createUnknown(mentions, league);
    if (stored.size === 0) {
      joinSplitClubs(this.context, this.clubs, league, rows, created);
    }
    const newcomers = created.filter(({ club }) => teams.find(club.id));
    const named = mentions.flatMap(({ text }) => this.clubs.find(text, league));
    const members = this.clubs.membersOf(league.id);
    for (const club of named) members.add(teams.put(club).id);

    const present = [...named, ...[...stored].map((id) => teams.get(id))];
    const absent = [...members]
      .map((id) => teams.get(id))
      .filter((club) => !present.includes(club));
    const title = describeCompetition(competition);
    for (const newcomer of newcomers) {
      const missing = this.lookalikeOf(newcomer, absent);
      const beside = this.lookalikeOf(newcomer, present);
      if (stored.size > 0) {
        this.refuse(
          newcomer,
          `${title} is already stored without it`,
          beside ?? missing,
        );
      } else if (missing) {
        this.refuse(
          newcomer,
          `it is much like "${missing.name}", which ${title} lacks`,
          missing,
        );
      }
    }
  }

  private createUnknown(mentions: Mention[], league?: League): Newcomer[] {
    const usual =
      league?.country ?? this.context.options.country ?? UNKNOWN_COUNTRY;
    return mentions.flatMap((mention) => {
      if (this.clubs.find(mention.text, league).length > 0) return [];
      const { name, country = usual } = this.clubs.read(mention.text);
      return {
        ...mention,
        club: this.clubs.put(this.clubs.blank(name, country)),
      };
    });
  }

  private lookalikeOf(
    { club, text }: Newcomer,
    among: Team[],
  ): Team | undefined {
    const { country } = this.clubs.read(text);
    // A one-word alias, such as "United", would be like half the league.
    const telling = (other: Team) =>
      namesOf(other).filter(
        (name) => name === other.name || clubKey(name).includes(" "),
      );
    const alike = (country ? playingIn(among, country) : among).filter(
      (other) =>
        other.id !== club.id &&
        !this.clubs.meets(club.name, other) &&
        telling(other).some((name) => resembles(name, club.name)),
    );
    return sortedBy(alike, ({ name }) => name)[0];
  }

  private refuse(
    { row, column, text, club }: Newcomer,
    reason: string,
    lookalike?: Team,
  ): void {
    this.context.problems.error(
      row,
      `"${text}" is not a known club, and ${reason}. ${teamsRowsToAdd(club, lookalike)}`,
      column,
    );
  }
}
