import { z } from "zod";

const Text = z.string().nullish();
const Goals = z.tuple([z.number(), z.number()]);
const Score = z.union(
  [
    Goals.transform((ft) => ({ ft, ht: null, et: null })),
    z.object({ ht: Goals.nullish(), ft: Goals.nullish(), et: Goals.nullish() }),
  ],
  'Write a score like {"ht": [1, 0], "ft": [2, 1]}',
);

const Person = z.object({ name: z.string() });
const minute = z.union([z.string(), z.number()]);
const Goal = Person.extend({
  minute,
  offset: z.number().nullish(),
  penalty: z.boolean().optional(),
  owngoal: z.boolean().optional(),
});
const Booking = Person.extend({ minute, type: z.enum(["Y", "Y/R", "R"]) });
const Lineup = z.object({
  starter: Person.array(),
  bench: Person.array().default([]),
  subs: z.object({ minute, on: z.string(), off: Text }).array().default([]),
});

export const Match = z.object({
  team1: z.string(),
  team2: z.string(),
  stage: Text,
  round: Text,
  date: Text,
  time: Text,
  status: Text,
  score: Score.nullish(),
  goals1: Goal.array().nullish(),
  goals2: Goal.array().nullish(),
  // Each of these has the home side's, and then the away side's.
  lineup: Lineup.array().nullish(),
  bookings: Booking.array().array().nullish(),
});
export type Match = z.infer<typeof Match>;
export const Season = z.object({ name: Text, matches: z.array(z.unknown()) });
