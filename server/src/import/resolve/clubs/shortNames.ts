import { clubWords } from "@centrespot/core/names/club";
import { makeShortName } from "@centrespot/core/names/shortName";
import { groupBy } from "@centrespot/core/rules/collections";
import type { Drafts, Team } from "../../compare/drafts";
import { countryKey } from "../../countries";
import { sortedBy } from "../choose";

const firstWord = ({ name }: Team) => clubWords(name)[0];

/** Gives each new club that has no short name one that differs from its compatriots'. */
export function fillShortNames({ teams }: Drafts): void {
  const byCountry = groupBy(teams.all(), ({ country }) => countryKey(country));
  for (const clubs of byCountry.values()) {
    const unnamed = clubs.filter(({ shortName }) => shortName === "");
    if (unnamed.length === 0) continue;
    const taken = new Set(clubs.map(({ shortName }) => shortName));
    const byFirstWord = groupBy(clubs, firstWord);
    for (const club of sortedBy(unnamed, ({ name }) => name)) {
      const sharesFirstWord = byFirstWord.get(firstWord(club))?.length !== 1;
      const shortName = makeShortName(club.name, sharesFirstWord, taken);
      taken.add(shortName);
      teams.revise(club.id, { shortName });
    }
  }
}
