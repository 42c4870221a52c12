import { expect } from "@playwright/test";
import { EVERY_SCREEN } from "../support/screens";
import { test } from "./support/fixtures";

const TABS = ["Highlights", "Leagues", "Players"];

for (const [name, screen] of EVERY_SCREEN) {
  if (name === "VS" || screen.segment) continue;

  test(`${name} opens cold from its link, and leads on to VS`, async ({
    page,
    phone,
    cast,
  }) => {
    await phone.open(screen, cast);
    await expect(page).toHaveURL(screen.link(cast));

    if (TABS.includes(name)) await phone.tab("VS").click();
    else await phone.back();
    if (name === "Chart") await phone.dismissFirstAd();
    await phone.button("Start").click();
    await expect(phone.field("Left team")).toBeVisible();
  });
}

test.describe("a link that leads nowhere says so, and has a way back", () => {
  test.use({ expectsFailedLoads: true });

  for (const link of [
    "/compare/t_gone/t_lost",
    "/season/s_gone",
    "/highlight/h_gone",
    "/no/such/page",
  ]) {
    test(link, async ({ phone }) => {
      await phone.start();
      await phone.relaunch(link);
      await expect(phone.text("No longer available")).toBeVisible();

      await phone.back();
      await expect(phone.field("Left team")).toBeVisible();
    });
  }
});
