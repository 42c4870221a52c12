import { buildFolder } from "../../support/exportApp";
import { startSystem } from "../../support/system";
import { test as onSample } from "./fixtures";

const RIVER_LEAGUE = {
  league: "River League",
  season: "2021/22",
  country: "England",
  timeZone: "Europe/London",
};

/** A test on an empty system of its own, which it fills through the real import. */
export const test = onSample.extend({
  build: buildFolder("dev", "web"),

  system: async ({ build }, use) => {
    const system = await startSystem(build);
    await use(system);
    await system.stop();
  },

  publish: ({ system }, use) =>
    use((sheets) => system.importSheets(sheets, RIVER_LEAGUE)),

  /** Publishes the sheets, and opens their season from its link. */
  openSeason: ({ page, api, publish }, use) =>
    use(async (sheets) => {
      await publish(sheets);
      const [league] = await api("/leagues");
      await page.goto(`/season/${league.seasons[0].id}`);
    }),
});
