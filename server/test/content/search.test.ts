import { foldedWords } from "@centrespot/core/names/fold";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { figures, match, player, season, team } from "./rows";

const { content, store } = useCatalogue();
const findTeams = async (query, limit = 25) =>
  idsOf(await content.searchTeams(query, limit));
const findPlayers = async (query) =>
  idsOf(await content.searchPlayers(query, 25));

describe("matching", () => {
  test.each([
    ["Martin Ødegaard", ["ode", "ØDE", "oedeg"]],
    ["Thomas Müller", ["mül", "mul", "mueller", "muller thomas", "t m"]],
    ["N'Golo Kanté", ["ngolo", "golo", "n’golo", "n golo kante"]],
    ["𠮷田 麻也", ["𠮷", "𠮷田", "麻也"]],
  ])("%s is found by %j", async (name, queries) => {
    await store({ players: [player(name), player("Zed Zorn")] });
    for (const query of queries)
      expect(await findPlayers(query)).toEqual([name]);
  });

  test("each word must start a word of the name, the short name or an alias", async () => {
    await store({
      teams: [
        team("Manchester United", {
          shortName: "MUN",
          aliases: ["Red Devils"],
        }),
        team("Manchester City"),
      ],
    });
    expect(await findTeams("man u")).toEqual(["Manchester United"]);
    expect(await findTeams("man city")).toEqual(["Manchester City"]);
    expect(await findTeams("mun devils")).toEqual(["Manchester United"]);
    expect(await findTeams("chester")).toEqual([]);
  });

  test("wildcards and punctuation match nothing", async () => {
    for (const query of ["%%", "__", "a%r", "al_er", "\\\\", "''", "\0\0"]) {
      expect(await findTeams(query)).toEqual([]);
    }
  });

  test("a club with very many aliases is stored, and found by the last", async () => {
    const aliases = fc
      .sample(fc.uuid(), { seed: 1, numRuns: 300 })
      .map((alias) => alias.replaceAll("-", ""));
    await store({ teams: [team("Alder", { aliases })] });
    expect(await findTeams(aliases.at(-1))).toEqual(["Alder"]);
  });
});

describe("ranking", () => {
  test("goes exact name, start of name, start of word, whatever the prominence", async () => {
    await store({
      teams: [
        team("Alder", { name: "FC Inter" }),
        team("Birch", { name: "Internacional" }),
        team("Cedar", { aliases: ["Inter"] }),
      ],
      matches: [match("Alder 1-0 Birch", "2026-03-01")],
    });
    expect(await findTeams("inter")).toEqual(["Cedar", "Birch", "Alder"]);
    expect(await findTeams("inter", 2)).toEqual(["Cedar", "Birch"]);
  });

  test("prefers clubs that win, and recent seasons to old ones", async () => {
    await store({
      seasons: [season("League 2015/16")],
      teams: ["Alder", "Birch", "Cedar", "Damson"].map((id) =>
        team(id, { name: `Real ${id}` }),
      ),
      matches: [
        match("Birch 1-0 Damson", "2026-03-01"),
        match("Alder 1-0 Cedar", "2016-03-01", { seasonId: "League 2015/16" }),
      ],
    });
    expect(await findTeams("re")).toEqual([
      "Birch",
      "Damson",
      "Alder",
      "Cedar",
    ]);
  });

  test("agrees with ranking every player and only then cutting", async () => {
    const phrase = fc.stringMatching(/^[ab]{1,6}( [ab]{1,6}){0,2}$/);
    const names = [...new Set(fc.sample(phrase, { seed: 1, numRuns: 500 }))];
    await store({
      players: names.map((name) => player(name)),
      givenPlayerStats: names.map((name, place) =>
        figures(name, null, { minutes: 1000 - place }),
      ),
    });

    for (const query of fc.sample(phrase, { seed: 2, numRuns: 150 })) {
      const hasEveryWord = (name) =>
        foldedWords(query).every((start) =>
          foldedWords(name).some((word) => word.startsWith(start)),
        );
      const ranked = new Set([
        ...names.filter((name) => name === query),
        ...names.filter((name) => name.startsWith(query)),
        ...names.filter(hasEveryWord),
      ]);
      expect(await findPlayers(query)).toEqual([...ranked].slice(0, 25));
    }
  });
});
