import { foldName } from "@centrespot/core/names/fold";
import { COUNTRY_TABLE } from "./countryTable";
import { memoize } from "./memoize";

export interface Country {
  name: string;
  timeZone: string | null;
}

/** Shown until a sheet gives the country. */
export const UNKNOWN_COUNTRY = "Unknown";

const COUNTRIES = new Map<string, Country>(
  COUNTRY_TABLE.flatMap(([name, timeZone, ...codes]) =>
    [name, ...codes].map(
      (code) => [foldName(code), { name, timeZone }] as const,
    ),
  ),
);

// Where a country's clubs play when they join a neighbour's leagues.
const HOSTS = new Map([
  ["andorra", "spain"],
  ["canada", "united states"],
  ["liechtenstein", "switzerland"],
  ["monaco", "france"],
  ["new zealand", "australia"],
  ["northern ireland", "ireland"],
  ["san marino", "italy"],
  ["wales", "england"],
]);

const REGION =
  /^(africa|asia|europe|international|(north|south) america|oceania|world)$/;

export function findCountry(nameOrCode: string): Country | undefined {
  return COUNTRIES.get(foldName(nameOrCode));
}

/** The same for "Türkiye", "turkey" and "TUR". */
export const countryKey = memoize((country: string) =>
  foldName(findCountry(country)?.name ?? country),
);

/** Those of that country or, failing any, those that may be, since a country is not known. */
export function ofCountry<Item extends { country: string }>(
  items: readonly Item[],
  country: string,
): Item[] {
  const key = countryKey(country);
  const local = items.filter((item) => countryKey(item.country) === key);
  return local.length > 0
    ? local
    : items.filter((item) => [item.country, country].includes(UNKNOWN_COUNTRY));
}

/** Whether one country's clubs play in the other's leagues, as Swansea do in England's. */
export function shareLeagues(a: string, b: string): boolean {
  const [first, second] = [countryKey(a), countryKey(b)];
  return HOSTS.get(first) === second || HOSTS.get(second) === first;
}

/** Whether a league of this "country" takes clubs from many. */
export function isRegion(country: string): boolean {
  return REGION.test(countryKey(country));
}
