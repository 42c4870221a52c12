import type { Highlight } from "@centrespot/core/records/highlight";
import { expect, type Locator } from "@playwright/test";
import type { Cast } from "../../support/cast";
import { Phone } from "../../support/Phone";
import type { Screen } from "../../support/screens";
import { finishDeviceWrites } from "./deviceWrites";

/** The phone with the dev build on it, which shows sample ads. */
export class TestPhone extends Phone {
  readonly consentForm = this.dialog("Personalise your ads?");
  readonly interstitial = this.dialog("Advertisement");
  readonly banner = this.page.getByRole("complementary", {
    name: "Advertisement",
  });
  readonly offlineBanner = this.text("Offline – showing saved data");
  readonly formMarks = this.button(/^(Won|Drew|Lost) /);
  readonly tableButtons = this.button(/, goal difference /);
  readonly tableRows = this.tableButtons.locator("..");
  readonly pairedBars = this.figure(
    /^[^:]+: [^,]+ [\d.%]+, [^,]+ [\d.%]+(, .+ better)?$/,
  );

  highlightCard({ title, homeTeam }: Highlight) {
    return this.page.getByRole("button", { name: `, ${title}, ${homeTeam} ` });
  }

  /** Declines tracking where the screen's banner asks. */
  async open(screen: Screen, cast: Cast) {
    await super.open(screen, cast);
    if (screen.hasBanner) await this.declineTracking();
  }

  async declineTracking() {
    await this.button("Don't allow", this.consentForm).click();
  }

  /** What follows the first time that a chart is left. */
  async dismissFirstAd() {
    await this.declineTracking();
    await this.button("Close ad").click();
  }

  async chooseSetting(name: string) {
    await this.button("Settings").click();
    await this.button(name, this.dialog("Settings")).click();
    await expect(this.dialog("Settings")).toBeHidden();
  }

  async nameComparison(action: "Save" | "Rename", name: string) {
    const dialog = this.dialog(`${action} comparison`);
    await this.button(action).click();
    await this.field("Name (optional)").fill(name);
    await this.button(action, dialog).click();
    await expect(dialog).toBeHidden();
  }

  /** A first launch that ends on VS, with Real Madrid against Barcelona saved as "Derby". */
  async saveDerby() {
    await this.start();
    await this.pickTeams("Real Madrid", "Barcelona");
    await this.button("VS").click();
    await this.nameComparison("Save", "Derby");
    await this.back();
    await this.dismissFirstAd();
  }

  async swipeLeft(row: Locator) {
    await row.dragTo(row, {
      sourcePosition: { x: 280, y: 20 },
      targetPosition: { x: 20, y: 20 },
      steps: 12,
    });
  }

  /** Gives the open page a share sheet, and returns the list of texts that reach it. */
  async addShareSheet() {
    const texts: string[] = [];
    await this.page.exposeFunction("share", ({ text }) => texts.push(text));
    await this.page.evaluate("void (navigator.share = share)");
    return texts;
  }

  async relaunch(link?: string) {
    await finishDeviceWrites(this.page);
    await (link ? this.page.goto(link) : this.page.reload());
  }

  /** Airplane mode. The app's own files stay in reach, as an installed app's do. */
  async goOffline() {
    const context = this.page.context();
    const { origin } = new URL(this.page.url());
    await context.route(`${origin}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    // Chromium takes a page served this way for a public one, which must ask before it calls loopback.
    await context.grantPermissions(["local-network-access"]);
    await context.setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
  }
}
