import { makeShortName } from "@centrespot/core/names/shortName";
import { groupBy, sortedBy } from "@centrespot/core/rules/collections";
import type { Drafts, Team } from "../../compare/drafts";
import { countryKey } from "../../countries";

const startOf = ({ name }: Team) => makeShortName(name, false, new Set());

/** Gives each new club that has no short name one that differs from its compatriots'. */
export function fillShortNames({ teams }: Drafts): void {
  const byCountry = groupBy(teams.all(), ({ country }) => countryKey(country));
  for (const clubs of byCountry.values()) {
    const unnamed = clubs.filter(({ shortName }) => shortName === "");
    if (unnamed.length === 0) continue;
    const taken = new Set(clubs.map(({ shortName }) => shortName));
    const byStart = groupBy(clubs, startOf);
    for (const club of sortedBy(unnamed, ({ name }) => name)) {
      const sharesStart = byStart.get(startOf(club))?.length !== 1;
      const shortName = makeShortName(club.name, sharesStart, taken);
      taken.add(shortName);
      teams.revise(club.id, { shortName });
    }
  }
}
