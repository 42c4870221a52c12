import { join } from "node:path";
import { expect } from "@playwright/test";
import { exportApp } from "../support/exportApp";
import { requirePrerequisites } from "../support/prerequisites";
import { withStage, type Stage } from "../support/stage";
import { composeStrip } from "./composeStrip";
import { SHOTS, type Shot } from "./shots";

const STRIP = join(import.meta.dirname, "../../docs/screenshots/strip.png");
const deviceScaleFactor = 1.5;

function take({ pose, colorScheme }: Shot, { withPhone, cast }: Stage) {
  return withPhone(
    async (phone) => {
      const { page } = phone;
      await pose(phone, cast);
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.waitForFunction(() =>
        [...document.images].every(({ complete }) => complete),
      );
      return page.screenshot({ animations: "disabled" });
    },
    {
      colorScheme,
      deviceScaleFactor,
      reducedMotion: "reduce",
      timezoneId: "Europe/Madrid",
    },
  );
}

await requirePrerequisites();
// The production entry has no ad stand-in to get in the picture.
await withStage(await exportApp("mobile", "web"), async (stage) => {
  const screens: Buffer[] = [];
  for (const shot of SHOTS) screens.push(await take(shot, stage));
  await stage.withPhone(({ page }) => composeStrip(page, screens, STRIP), {
    deviceScaleFactor,
  });
});
console.log(`Wrote ${STRIP}`);
