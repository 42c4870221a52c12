import { expect } from "@playwright/test";
import { EVERY_SCREEN, SCREENS } from "../support/screens";
import {
  recordAnimations,
  seriousAxeFindings,
  sidewaysOverflow,
  smallTargets,
  unnamedControls,
} from "./support/audits";
import { expectTheme } from "./support/expectations";
import { test } from "./support/fixtures";

const thenTap = (screen, name) => async (phone, cast) => {
  await phone.open(screen, cast);
  await phone.button(name).click();
  await expect(phone.page.getByRole("dialog")).toBeInViewport();
};

/** How to bring each screen, sheet and dialog on show. */
const SCENES = {
  ...Object.fromEntries(
    EVERY_SCREEN.map(([name, screen]) => [
      name,
      (phone, cast) => phone.open(screen, cast),
    ]),
  ),
  "Settings sheet": thenTap(SCREENS.VS, "Settings"),
  "Season sheet": thenTap(SCREENS.Chart, /^Real Madrid season/),
  "Matchday sheet": thenTap(SCREENS.Standings, /^Matchday,/),
  "Save dialog": thenTap(SCREENS.Chart, "Save"),

  async Welcome(phone) {
    await phone.page.goto("/");
    await phone.button("Start").waitFor();
  },
  async "VS with teams, history, results and an error"(phone) {
    await phone.saveDerby();
    await phone.search("Right team", "b");
    await phone.search("Left team", "borussia");
    await phone.button(/^Borussia Mönchengladbach,/).waitFor();
  },
  async "Players with results"(phone, cast) {
    await phone.open(SCREENS.Players, cast);
    await phone.search("Player name", "mül");
    await phone
      .button(/Müller/)
      .first()
      .waitFor();
  },
  async "Clear history dialog"(phone) {
    await phone.start();
    await phone.chooseSetting("Clear history");
    await phone.dialog("Clear history?").waitFor();
  },
  async "Consent form"(phone) {
    await phone.page.goto("/players");
    await phone.consentForm.waitFor();
  },
  async "Missing page"(phone) {
    await phone.page.goto("/no/such/page");
    await phone.text("No longer available").waitFor();
  },
};

// Tall, because axe passes over whatever is scrolled out of sight.
test.use({ viewport: { width: 320, height: 2800 }, reducedMotion: "reduce" });

for (const [name, show] of Object.entries(SCENES)) {
  test(`${name}: passes axe in both themes, fits a thumb and a small phone, and keeps still`, async ({
    page,
    phone,
    cast,
  }) => {
    const animations = await recordAnimations(page);
    await show(phone, cast);
    await expect(page.getByRole("progressbar")).toHaveCount(0);

    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await expectTheme(page, colorScheme);
      expect.soft(await seriousAxeFindings(page), colorScheme).toEqual([]);
    }
    expect.soft(await unnamedControls(page), "names").toEqual([]);
    expect.soft(await smallTargets(page), "touch targets").toEqual([]);
    expect.soft(await sidewaysOverflow(page), "overflow").toEqual([]);
    expect.soft(animations, "animations under reduced motion").toEqual([]);
  });
}
