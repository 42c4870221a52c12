import { foldName } from "@centrespot/core/names/fold";
import { closingYear } from "@centrespot/core/rules/seasonYear";
import { and, between, eq } from "drizzle-orm";
import { CommandError } from "../commands/runCommand";
import type { Transaction } from "../db/connection";
import { leagues } from "../db/schema/competitions";
import { seasonSummaries } from "../db/schema/derived";
import { BadCell, tidy } from "../import/check/cells/cell";
import { seasonLabel } from "../import/check/cells/football";
import { ofCountry } from "../import/countries";
import { namesOf } from "../import/resolve/names";

/** A league and its first and last seasons, written in any way that a sheet may. */
export interface SeasonRange {
  league: string;
  country?: string;
  from: string;
  to: string;
}

async function findLeague(tx: Transaction, range: SeasonRange) {
  const stored = await tx.select().from(leagues).orderBy(leagues.country);
  const named = stored.filter((league) =>
    namesOf(league).map(foldName).includes(foldName(range.league)),
  );
  const found = range.country ? ofCountry(named, range.country) : named;
  const [league, another] = found;
  if (!league) {
    const where = range.country ? ` in ${range.country}` : "";
    throw new CommandError(
      `No league${where} is called "${range.league}". Give the name or an alias of an imported one.`,
    );
  }
  if (another) {
    const countries = found.map(({ country }) => country).join(" or ");
    throw new CommandError(
      `Several leagues are called "${range.league}". Add --country with ${countries}.`,
    );
  }
  return league;
}

function yearOf(flag: string, text: string): number {
  try {
    return closingYear(seasonLabel(tidy(text))) ?? 0;
  } catch (error) {
    if (!(error instanceof BadCell)) throw error;
    throw new CommandError(`${flag} "${text}" ${error.message}`);
  }
}

/** The league, and its seasons in the range, oldest first. */
export async function findSeasons(tx: Transaction, range: SeasonRange) {
  const first = yearOf("--from", range.from);
  const last = yearOf("--to", range.to);
  if (first > last) throw new CommandError("--from is later than --to.");

  const league = await findLeague(tx, range);
  const { seasonId: id, label, closingYear: year } = seasonSummaries;
  const seasons = await tx
    .select({ id, label })
    .from(seasonSummaries)
    .where(
      and(eq(seasonSummaries.leagueId, league.id), between(year, first, last)),
    )
    .orderBy(year, label);
  return { league, seasons };
}
