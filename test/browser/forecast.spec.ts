import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { expectLines } from "./support/expectations";
import { test } from "./support/fixtures";

async function expectForecast(phone, api, { team: home }, { team: away }) {
  const { chances, scores, record } = await api(
    `/teams/${home.id}/forecast/${away.id}`,
  );
  const panel = phone.section("Forecast");
  const hitRate = Math.round((100 * record.favouriteWon) / record.matches);

  await expect(panel).toContainText(`With ${home.name} at home`);
  await expectLines(panel.getByRole("img"), [
    `${chances.home}% ${home.name} win`,
    `${chances.draw}% Draw`,
    `${100 - chances.home - chances.draw}% ${away.name} win`,
    ...scores.map(
      (score) => `${score.home}–${score.away} ${score.chance}% chance`,
    ),
  ]);
  await expect(panel).toContainText(
    `Our favourite won ${hitRate}% of ${record.matches} past La Liga matches`,
  );
}

test("the forecast gives chances that add to 100, scores and its record, with Left at home", async ({
  phone,
  api,
  cast,
}) => {
  await phone.open(SCREENS.Chart, cast);
  await expectForecast(phone, api, cast.madrid, cast.barcelona);

  await phone.button("Swap sides").click();
  await expectForecast(phone, api, cast.barcelona, cast.madrid);
});

test("teams that no results connect get their bars, but no meetings and no number", async ({
  page,
  phone,
  api,
  cast,
}) => {
  const [arsenal] = await api("/teams?q=Arsenal");
  await page.goto(`/compare/${arsenal.id}/${cast.madrid.teamId}`);

  await expect(phone.pairedBars).toHaveCount(8);
  await expect(phone.text("No meetings")).toBeVisible();
  await expect(phone.section("Forecast")).toContainText(
    "No results connect these two teams",
  );
  await expect(phone.section("Forecast")).not.toContainText(/\d/);
});
