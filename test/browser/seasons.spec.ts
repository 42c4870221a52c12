import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { findScroller } from "../support/scrolling";
import { expectLines, expectList } from "./support/expectations";
import { test } from "./support/fixtures";
import { formTableLine, tableLine } from "./support/wording";

test.beforeEach(({ phone, cast }) => phone.open(SCREENS.Standings, cast));

test("the Home, Away and Form tables count their own matches", async ({
  phone,
  api,
  cast,
}) => {
  const table = (view) =>
    api(`/seasons/${cast.season.id}/standings?view=${view}`);

  await phone.option("Home").click();
  await expectLines(phone.tableRows, (await table("home")).map(tableLine));

  await phone.option("Away").click();
  await expectLines(phone.tableRows, (await table("away")).map(tableLine));

  await phone.option("Form").click();
  await expectLines(phone.tableRows, (await table("form")).map(formTableLine));
});

test("the table goes back to any matchday", async ({ phone, api, cast }) => {
  const after = (matchday) =>
    api(`/seasons/${cast.season.id}/standings?matchday=${matchday}`);
  await expect(phone.button("Later matchday")).toBeDisabled();

  await phone.button("Matchday, Latest table").click();
  await phone.button("After matchday 2").click();
  await expectLines(phone.tableRows, (await after(2)).map(tableLine));

  await phone.button("Earlier matchday").click();
  await expectLines(phone.tableRows, (await after(1)).map(tableLine));
  await expect(phone.button("Earlier matchday")).toBeDisabled();
});

test("zones mark their rows and have a legend, in the full table only", async ({
  phone,
}) => {
  await expect(phone.tableButtons.nth(3)).toHaveAccessibleName(
    /Champions League$/,
  );
  await expect(phone.tableButtons.nth(16)).toHaveAccessibleName(/points?$/);
  await expect(phone.tableButtons.nth(17)).toHaveAccessibleName(/Relegation$/);
  const legend = phone.text(/^(\w+ League|Relegation)$/).locator("..");
  await expectLines(legend, [
    "1–4 Champions League",
    "5 Europa League",
    "6 Conference League",
    "18–20 Relegation",
  ]);

  await phone.option("Home").click();
  await expect(phone.tableButtons.first()).toHaveAccessibleName(/points$/);
  await expect(legend).toHaveCount(0);
});

test("Leaders lists the top scorers and assists, and opens a player", async ({
  phone,
  api,
  cast,
}) => {
  const { goals, assists } = await api(`/seasons/${cast.season.id}/leaders`);
  const line = ({ rank, player, team, total }) =>
    `${rank} ${player.name} ${team.name} ${total}`;

  await phone.tab("Leaders").click();
  await expectList(phone.button(/ goals?$/), goals.map(line));
  await expectList(phone.button(/ assists?$/), assists.map(line));

  const { player } = assists.at(-1);
  await phone.button(RegExp(`${player.name}, .* assists?$`)).click();
  await expect(phone.heading(player.name)).toBeVisible();
});

test("a season's page keeps its place while another is on show", async ({
  page,
  phone,
  cast,
}) => {
  await phone.open(SCREENS.Results, cast);
  const list = await findScroller(page);
  await list.evaluate((element) => (element.scrollTop = 600));

  await phone.tab("Standings").click();
  await expect(phone.contentOf(SCREENS.Results)).toBeHidden();
  await phone.tab("Results").click();

  await expect(phone.contentOf(SCREENS.Results)).toBeVisible();
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBe(600);
});
