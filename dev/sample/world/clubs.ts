import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { z } from "zod";
import { FIELDS, SHAPES } from "../pictures/crest";
import { EMBLEMS } from "../pictures/emblems";

const optionalKeyOf = <Key extends string>(choices: Record<Key, unknown>) =>
  z.enum(Object.keys(choices) as Key[]).nullable();

const Club = z
  .object({
    country: z.string(),
    name: z.string(),
    shortName: z.string(),
    aliases: z.string(),
    strength: z.number().describe("About 60 goes down; about 90 wins titles"),
    color: z.string(),
    trim: z.string(),
    shape: optionalKeyOf(SHAPES),
    field: optionalKeyOf(FIELDS),
    emblem: optionalKeyOf(EMBLEMS),
  })
  .transform(({ shape, field, emblem, ...club }) => ({
    ...club,
    crest: shape && field && emblem && { shape, field, emblem },
  }));
export type Club = z.infer<typeof Club>;

/**
 * A country's first two clubs are its great rivals, and its last few begin
 * outside the top flight.
 */
export function readClubs(): Club[] {
  const text = readFileSync(new URL("clubs.csv", import.meta.url), "utf8");
  const { data } = Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return z.array(Club).parse(data);
}
