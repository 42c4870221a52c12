import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { expectLines, expectNames } from "./support/expectations";
import { test } from "./support/fixtures";
import {
  chartLines,
  matchName,
  ordinal,
  startingWith,
} from "./support/wording";

async function expectChartOf(phone, api, { homeTeamId, awayTeamId }) {
  const home = await api(`/teams/${homeTeamId}/stats`);
  const away = await api(`/teams/${awayTeamId}/stats`);
  await expectLines(phone.pairedBars, chartLines(home, away));
}

test("a team's page shows its position, form, matches and squad", async ({
  phone,
  api,
  cast,
}) => {
  const { teamId, position, form } = cast.madrid;
  const matches = await api(`/teams/${teamId}/matches`);
  const played = matches.filter(({ status }) => status === "finished");
  const toPlay = matches.filter(({ status }) => status !== "finished");
  const squad = await api(`/teams/${teamId}/players`);
  const rowsOf = (title) => phone.section(title).getByRole("button");

  await phone.open(SCREENS.Team, cast);

  await expect(phone.figure(`Position: ${ordinal(position)}`)).toBeVisible();
  await expect(phone.formMarks).toHaveText(form);
  await expectNames(rowsOf("Next matches"), toPlay.slice(0, 3).map(matchName));
  await expectNames(rowsOf("Recent matches"), played.reverse().map(matchName));
  await expectNames(
    rowsOf("Squad"),
    squad.map(({ name }) => startingWith(name)),
  );
});

test("Compare on a team's page puts it in the left slot", async ({
  phone,
  cast,
}) => {
  await phone.start();
  await phone.relaunch(SCREENS.Team.link(cast));
  await phone.button("Compare").click();

  await expect(phone.button("Left: Real Madrid, Spain")).toBeVisible();
  await expect(phone.button("Pick a team, Right")).toBeVisible();
});

test("with no team followed, VS suggests matches to compare", async ({
  phone,
  api,
}) => {
  const featured = phone.page.waitForResponse("**/matches/featured");
  await phone.start();
  const matches = await (await featured).json();

  const cards = phone.section("Coming up").getByRole("button");
  await expectNames(cards, matches.map(matchName));

  await cards.first().click();
  await expectChartOf(phone, api, matches[0]);
});

test.describe("on the launch after following a team", () => {
  test.beforeEach(async ({ phone, cast }) => {
    await phone.start();
    await phone.relaunch(SCREENS.Team.link(cast));
    await phone.button("Follow").click();
    await expect(phone.button("Following")).toBeVisible();
    await phone.relaunch("/");
  });

  test("one tap compares its next match", async ({ phone, api, cast }) => {
    const [next] = await api(`/matches/next?teams=${cast.madrid.teamId}`);
    const card = phone.button(matchName(next), phone.section("Following"));
    await expect(card).toBeInViewport();

    await card.click();
    await expectChartOf(phone, api, next);
  });

  test("one tap fills a slot, from where it can be unfollowed", async ({
    phone,
  }) => {
    await phone.button("Pick Real Madrid, RMA").click();
    await phone.button("Left: Real Madrid, Spain").click();
    await phone.button("Following").click();
    await phone.back();

    await expect(phone.heading("Coming up")).toBeVisible();
    await expect(phone.button("Pick Real Madrid, RMA")).toBeHidden();
  });
});
