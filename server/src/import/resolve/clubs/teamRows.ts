import { clubKey } from "@centrespot/core/names/club";
import { sortedBy } from "@centrespot/core/rules/collections";
import { isKept, sheetsOf, type Row } from "../../check/sheet";
import type { Team } from "../../compare/drafts";
import { countryKey } from "../../countries";
import { describeRow } from "../../problems";
import { firstFound } from "../choose";
import type { Context } from "../context";
import { distinctRows } from "../distinctRows";
import { namesAfter } from "../names";
import { overlay } from "../overlay";
import { playingIn, type Clubs } from "./clubs";

type TeamRow = Row<"teams">;

/** The club that each merged club became, by id. */
export type Successors = Map<string, string>;

/** The clubs that a row speaks of: first the one it names, then those whose own name it gives as an alias. */
export function clubsOfRow(clubs: Clubs, row: TeamRow): Team[] {
  const lookUp = (text: string) => {
    const { name, country = row.country } = clubs.read(text);
    const found = playingIn(clubs.answeringTo(name), country);
    const byOwnName = found.filter(
      (club) => clubKey(club.name) === clubKey(name),
    );
    // Several clubs may share an alias, such as "United", without being one.
    return text === row.team ? firstFound(byOwnName, found) : byOwnName;
  };
  const certain = [row.team, ...(row.aliases ?? [])]
    .map(lookUp)
    .filter((found) => found.length === 1);
  return [...new Set(certain.flat())];
}

function applyRow(clubs: Clubs, row: TeamRow, stored?: Team): Team {
  const bare = (text: string) => clubs.read(text).name;
  const club = stored ?? clubs.blank(bare(row.team), row.country);
  clubs.listed.add(club.id);
  return clubs.put(
    overlay(club, {
      ...namesAfter(
        club,
        bare(row.team),
        row.aliases && row.aliases.map(bare),
        clubKey,
      ),
      country: row.country,
      shortName: row.short_name,
      crestUrl: row.crest_url,
      color: row.color,
    }),
  );
}

function absorb(club: Team, former: Team): Team {
  return {
    ...club,
    aliases: [...club.aliases, ...former.aliases],
    crestUrl: club.crestUrl ?? former.crestUrl,
    color: club.color ?? former.color,
  };
}

function recordMerge(successors: Successors, formerId: string, id: string) {
  for (const [earlier, successor] of successors) {
    if (successor === formerId) successors.set(earlier, id);
  }
  successors.set(formerId, id);
}

export function applyTeamRows(
  { drafts, sheets, problems }: Context,
  clubs: Clubs,
): Successors {
  const successors: Successors = new Map();
  const identity = (row: TeamRow) => [
    clubs.identityOf(clubs.read(row.team).name),
    countryKey(row.country),
  ];

  for (const sheet of sheetsOf(sheets, "teams")) {
    const rows = distinctRows(sheet.rows, identity, problems).filter(isKept);
    const rowOfClub = new Map<string, TeamRow>();
    for (const row of sortedBy(rows, (each) => identity(each).join())) {
      const found = clubsOfRow(clubs, row);
      const [rival] = found.flatMap(({ id }) => rowOfClub.get(id) ?? []);
      if (rival) {
        problems.error(
          row,
          `"${row.team}" and "${rival.team}" in ${describeRow(rival)} are names of one club. Keep one row, with the other name among its aliases.`,
          "team",
        );
        continue;
      }
      const [stored, ...formers] = found;
      const { id } = applyRow(
        clubs,
        row,
        stored && formers.reduce(absorb, stored),
      );
      rowOfClub.set(id, row);
      for (const former of formers) {
        drafts.teams.remove(former.id);
        recordMerge(successors, former.id, id);
      }
    }
  }
  return successors;
}
